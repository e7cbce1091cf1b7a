import type { ListingDetail } from '@takeout/domain/listing/listing';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { EditorScreen } from '../../../components/operator/editor-screen';
import { SaveButton } from '../../../components/operator/save-button';
import { useServices } from '../../../services/services-context';
import { useDraftForm } from '../../../state/operator/use-draft-form';
import { useListingMutation } from '../../../state/operator/use-listing-mutation';
import { useRefreshUser } from '../../../state/session/use-session';
import { Text } from '../../../ui/text';
import { useEditorNavigation } from '../editor-navigation';
import { basicsFormSchema, toListingFields, type BasicsOutput } from './basics-form';
import { IdentityFields } from './identity-fields';

export function NewListingScreen({ ownListings }: { ownListings: ListingDetail[] }): ReactNode {
  const { t } = useTranslation('listing-editor');
  const navigation = useEditorNavigation();
  const refreshUser = useRefreshUser();
  const [id] = useState(useServices().createId);
  const { form, isRestored, clearDraft } = useDraftForm({
    draftKey: 'new-listing',
    schema: basicsFormSchema,
    defaultValues: {
      id,
      name: '',
      type: 'shop',
      category: null,
      description: '',
      phone: '',
      suggestion: null,
    },
    isDraftObsolete: (draft) => ownListings.some((listing) => listing.id === draft.id),
  });
  const { mutate, isPending, error } = useListingMutation(
    async (apiClient, values: BasicsOutput) => {
      const fields = toListingFields(values);
      await apiClient.createListing(values.id, fields);
      // A repeated create changes nothing, and the form may have changed since a lost response.
      return apiClient.updateListing(values.id, fields);
    },
  );

  function openOverview(listing: ListingDetail): void {
    clearDraft();
    // The first listing makes the user an operator.
    void refreshUser();
    navigation.replace('ListingEditor', { listingId: listing.id });
  }

  const submitForm = form.handleSubmit((values) => mutate(values, { onSuccess: openOverview }));

  return (
    <EditorScreen
      title={t('newListing.title')}
      isRestored={isRestored}
      error={error}
      footer={
        <SaveButton label={t('newListing.continue')} isBusy={isPending} onPress={submitForm} />
      }
    >
      <Text color="secondaryText">{t('newListing.introduction')}</Text>
      <IdentityFields form={form} hasPin={false} />
    </EditorScreen>
  );
}
