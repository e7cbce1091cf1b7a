import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';

/** While `hasUnsavedInput` is true, asks before the screen closes. */
export function useDiscardGuard(
  hasUnsavedInput: boolean,
  dialog: { title: string; confirmLabel: string },
): void {
  const { t } = useTranslation();
  const { alerts } = useServices();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const options = { ...dialog, cancelLabel: t('cancel'), isDestructive: true };
    if (await alerts.confirm(options)) navigation.dispatch(data.action);
  });
}
