import { listingFieldsSchema } from '@takeout/domain/listing/listing-input';
import {
  getMissingRequirements,
  type PublishRequirement,
} from '@takeout/domain/listing/publishing';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { z } from 'zod';
import { useServices } from '../../../services/services-context';
import { useRefreshUser, useSession } from '../../../state/session/use-session';
import { useEditedListing } from '../edited-listing';
import { useEditorNavigation } from '../editor-navigation';
import { useSectionForm, type SectionForm } from '../use-section-form';

const ecoBoxFormSchema = listingFieldsSchema.pick({ ecoBox: true, ecoPerk: true });

export type EcoBoxValues = z.output<typeof ecoBoxFormSchema>;

export interface OverviewForm extends SectionForm<EcoBoxValues, EcoBoxValues> {
  /** A publish was blocked, so what is missing is shown as an error. */
  isPublishBlocked: boolean;
  isAskingTerms: boolean;
  publish: () => Promise<void>;
  answerTerms: (isAccepted: boolean) => void;
  /** Saves the eco box fields when they have changed, then calls `onSaved`. */
  saveChanges: (onSaved: () => void) => void;
}

/** The overview's own fields are those of the eco box. Publishing saves them too. */
export function useOverviewForm(onBlocked: (missing: PublishRequirement[]) => void): OverviewForm {
  const { t } = useTranslation('listing-editor');
  const { clock, haptics, toast } = useServices();
  const navigation = useEditorNavigation();
  const listing = useEditedListing();
  const { user } = useSession();
  const refreshUser = useRefreshUser();
  const sectionForm = useSectionForm('Overview', ecoBoxFormSchema, {
    ecoBox: listing.ecoBox,
    ecoPerk: listing.ecoPerk ?? '',
  });
  const { form, hasChanges, savePatch } = sectionForm;
  const [isPublishBlocked, setIsPublishBlocked] = useState(false);
  const [valuesAwaitingTerms, setValuesAwaitingTerms] = useState<EcoBoxValues | null>(null);

  function sendPublish(values: EcoBoxValues): void {
    savePatch({ ...values, status: 'published' }, () => {
      void refreshUser();
      haptics.play('success');
      toast.show(t('overview.published'), 'success');
      navigation.goBack();
    });
  }

  function blockPublish(missing: PublishRequirement[]): void {
    setIsPublishBlocked(true);
    if (missing.includes('ecoPerk')) form.setError('ecoPerk', { message: 'required' });
    haptics.play('error');
    onBlocked(missing);
  }

  return {
    ...sectionForm,
    isPublishBlocked,
    isAskingTerms: valuesAwaitingTerms !== null,
    publish: form.handleSubmit((values) => {
      const missing = getMissingRequirements({ ...listing, ...values }, clock.now());
      if (missing.length > 0) blockPublish(missing);
      else if (user?.termsAcceptedAt) sendPublish(values);
      else setValuesAwaitingTerms(values);
    }),
    answerTerms(isAccepted) {
      if (isAccepted && valuesAwaitingTerms) sendPublish(valuesAwaitingTerms);
      setValuesAwaitingTerms(null);
    },
    saveChanges(onSaved) {
      if (hasChanges) void form.handleSubmit((values) => savePatch(values, onSaved))();
      else onSaved();
    },
  };
}
