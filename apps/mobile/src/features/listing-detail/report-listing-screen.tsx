import { MAX_REPORT_COMMENT_LENGTH, REPORT_REASONS } from '@takeout/domain/moderation/report';
import type { ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';
import type { RootScreenProps } from '../../services/navigation-types';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { FormTextField } from '../../ui/form-text-field';
import { RadioRow } from '../../ui/radio-row';
import { RowCard } from '../../ui/row-card';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';
import { useReportForm } from './use-report-form';

export function ReportListingScreen({ route }: RootScreenProps<'ReportListing'>): ReactNode {
  const { t } = useTranslation('listing-detail');
  const { getErrorMessage } = useErrorMessages();
  const { control, submitReport, isSending, sendError } = useReportForm(route.params.listingId);
  const { field, fieldState } = useController({ control, name: 'reason' });
  const footer = (
    <>
      <FieldError message={fieldState.error && t('report.reasonRequired')} />
      {sendError && <Banner tone="error" message={getErrorMessage(sendError)} />}
      <Button label={t('report.submit')} isBusy={isSending} onPress={submitReport} />
    </>
  );
  return (
    <ScrollScreen header={<ScreenHeader title={t('report.title')} />} footer={footer}>
      <Text variant="section">{t('report.question')}</Text>
      <RowCard role="radiogroup">
        {REPORT_REASONS.map((reason) => (
          <RadioRow
            key={reason}
            label={t(`report.reasons.${reason}`)}
            isSelected={field.value === reason}
            onPress={() => field.onChange(reason)}
          />
        ))}
      </RowCard>
      <FormTextField
        control={control}
        name="comment"
        label={t('report.comment')}
        hint={t('report.commentHint')}
        maxLength={MAX_REPORT_COMMENT_LENGTH}
        multiline
      />
    </ScrollScreen>
  );
}
