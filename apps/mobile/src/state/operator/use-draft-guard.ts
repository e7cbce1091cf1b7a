import { useStore } from 'jotai';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useIsOffline } from '../connectivity';
import { useLeaveGuard } from '../use-leave-guard';
import { useDraftAtom, useHasDraft } from './drafts';

/** Asks before the screen closes with a draft. Offline, the draft cannot be saved and so is kept. */
export function useDraftGuard(draftKey: string): void {
  const { t } = useTranslation('operator');
  const { alerts } = useServices();
  const store = useStore();
  const draftAtom = useDraftAtom(draftKey);
  const isOffline = useIsOffline();

  async function confirmLeaving(): Promise<boolean> {
    // A screen that closes right after saving has not yet re-rendered without its draft.
    if (store.get(draftAtom) === null) return true;
    const dialog = isOffline ? 'leaveOffline' : 'discard';
    const isConfirmed = await alerts.confirm({
      title: t(`${dialog}.title`),
      message: t(`${dialog}.message`),
      confirmLabel: t(`${dialog}.confirm`),
      cancelLabel: t('keepEditing'),
      isDestructive: !isOffline,
    });
    if (isConfirmed && !isOffline) store.set(draftAtom, null);
    return isConfirmed;
  }

  useLeaveGuard(useHasDraft(draftKey), confirmLeaving);
}
