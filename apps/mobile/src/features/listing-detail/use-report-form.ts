import { zodResolver } from '@hookform/resolvers/zod';
import { reportInputSchema, type ReportInput } from '@takeout/domain/moderation/report';
import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, type Control } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';
import { useSubmitGuard } from '../../state/use-submit-guard';

interface ReportForm {
  control: Control<ReportInput, unknown, z.output<typeof reportInputSchema>>;
  submitReport: () => void;
  isSending: boolean;
  sendError: Error | null;
}

/** Closes the screen once the report is sent, and asks before a typed comment is discarded. */
export function useReportForm(listingId: string): ReportForm {
  const { t } = useTranslation('listing-detail');
  const apiClient = useApiClient();
  const { createId, toast } = useServices();
  // One id for every attempt, so that sending again after a lost response files one report.
  const [reportId] = useState(() => createId());
  const { control, formState, handleSubmit } = useForm({
    resolver: zodResolver(reportInputSchema),
    defaultValues: { comment: '' },
  });
  const { mutate, isPending, isSuccess, error } = useMutation({
    mutationFn: (report: ReportInput) => apiClient.reportListing(listingId, reportId, report),
    onSuccess: () => toast.show(t('report.sent'), 'success'),
  });

  useSubmitGuard({
    hasInput: formState.dirtyFields.comment === true,
    isSubmitted: isSuccess,
    discardTitle: t('report.discardTitle'),
  });

  return {
    control,
    submitReport: handleSubmit((report) => mutate(report)),
    isSending: isPending,
    sendError: error,
  };
}
