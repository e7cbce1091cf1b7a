import { useMutation } from '@tanstack/react-query';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../../components/operator/save-button';
import { SaveError } from '../../../components/operator/save-error';
import { useServices } from '../../../services/services-context';
import { useApiClient } from '../../../state/app-state-context';
import { useOwnListingsCache } from '../../../state/operator/use-own-listings';
import { useEditedListing } from '../edited-listing';
import { useEditorNavigation } from '../editor-navigation';
import { useSaveListing } from '../use-save-listing';

/** `clearDraft` discards the overview's unsaved input, so that it closes without a second dialog. */
export function ListingActions({ clearDraft }: { clearDraft: () => void }): ReactNode {
  const { t } = useTranslation(['listing-editor', 'common']);
  const { alerts, toast } = useServices();
  const apiClient = useApiClient();
  const navigation = useEditorNavigation();
  const { id, name, status } = useEditedListing();
  const { removeListing } = useOwnListingsCache();
  const hiding = useSaveListing();
  const deletion = useMutation({
    mutationFn: () => apiClient.deleteListing(id),
    onSuccess: () => removeListing(id),
  });

  function confirmAction(action: 'hide' | 'delete'): Promise<boolean> {
    return alerts.confirm({
      title: t(`${action}.title`, { name }),
      message: t(`${action}.message`),
      confirmLabel: t(`${action}.confirm`),
      cancelLabel: t('common:cancel'),
      isDestructive: action === 'delete',
    });
  }

  async function hideListing(): Promise<void> {
    if (!(await confirmAction('hide'))) return;
    hiding.save(
      () => apiClient.updateListing(id, { status: 'hidden' }),
      () => toast.show(t('hide.done')),
    );
  }

  async function deleteListing(): Promise<void> {
    if (!(await confirmAction('delete'))) return;
    deletion.mutate(undefined, {
      onSuccess() {
        clearDraft();
        toast.show(t('delete.done'));
        navigation.goBack();
      },
    });
  }

  return (
    <>
      <SaveError error={deletion.error ?? hiding.error} />
      {status === 'published' && (
        <SaveButton
          variant="secondary"
          icon="visibility_off"
          label={t('hide.action')}
          isBusy={hiding.isSaving}
          onPress={hideListing}
        />
      )}
      <SaveButton
        variant="dangerText"
        icon="delete"
        label={t('delete.action')}
        isBusy={deletion.isPending}
        onPress={deleteListing}
      />
    </>
  );
}
