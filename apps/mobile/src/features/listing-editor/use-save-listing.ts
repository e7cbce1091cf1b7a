import { isApiError } from '@takeout/domain/api/api-error';
import type { ListingDetail } from '@takeout/domain/listing/listing';
import type { PublishRequirement } from '@takeout/domain/listing/publishing';
import { useTranslation } from 'react-i18next';
import type { ApiClient } from '../../services/api/api-client';
import { useServices } from '../../services/services-context';
import { useListingMutation } from '../../state/operator/use-listing-mutation';
import { useEditedListing } from './edited-listing';

type ListingWrite = (apiClient: ApiClient) => Promise<ListingDetail>;

export interface ListingSave {
  /** `onSaved` is not called after a failure, or once the screen has closed. */
  save: (write: ListingWrite, onSaved?: () => void) => void;
  isSaving: boolean;
  error: Error | null;
}

/** When a published listing cannot take the write, offers to hide it and then writes again. */
export function useSaveListing(onError?: (error: Error) => void): ListingSave {
  const { t } = useTranslation(['listing-editor', 'common']);
  const { alerts } = useServices();
  const listing = useEditedListing();

  async function confirmHiding(error: unknown): Promise<boolean> {
    if (listing.status !== 'published' || !isApiError(error, 'not_publishable')) return false;
    const requirements = Object.keys(error.fields ?? {}) as PublishRequirement[];
    return alerts.confirm({
      title: t('hideToSave.title'),
      message: requirements.map((requirement) => t(`hideToSave.${requirement}`)).join('\n'),
      confirmLabel: t('hideToSave.confirm'),
      cancelLabel: t('common:cancel'),
    });
  }

  const mutation = useListingMutation(async (apiClient, write: ListingWrite) => {
    try {
      return await write(apiClient);
    } catch (error) {
      if (!(await confirmHiding(error))) throw error;
      await apiClient.updateListing(listing.id, { status: 'hidden' });
      return write(apiClient);
    }
  });

  return {
    save: (write, onSaved) => mutation.mutate(write, { onSuccess: () => onSaved?.(), onError }),
    isSaving: mutation.isPending,
    error: mutation.error,
  };
}
