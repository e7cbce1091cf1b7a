import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DISPLAY_NAME_LENGTH, userPatchSchema } from '@takeout/domain/account/user';
import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import { useEffect, type ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';
import type { RootScreenProps } from '../../services/navigation-types';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';
import { saveUserAtom } from '../../state/session/session-atoms';
import { useSession } from '../../state/session/use-session';
import { useDiscardGuard } from '../../state/use-discard-guard';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';

export function DisplayNameScreen({ navigation }: RootScreenProps<'DisplayName'>): ReactNode {
  const { t } = useTranslation(['account', 'common']);
  const { getErrorMessage } = useErrorMessages();
  const { toast } = useServices();
  const { user } = useSession();
  const saveUser = useSetAtom(saveUserAtom);
  const update = useMutation({
    mutationFn: useApiClient().updateUser,
    onSuccess(savedUser) {
      saveUser(savedUser);
      toast.show(t('displayName.saved'), 'success');
    },
  });
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(userPatchSchema),
    defaultValues: { displayName: user?.displayName ?? '' },
  });

  const saveName = handleSubmit((patch) => update.mutate(patch));

  useDiscardGuard(formState.isDirty && !update.isSuccess, {
    title: t('displayName.discardTitle'),
    confirmLabel: t('displayName.discard'),
  });

  // In an effect, so that the guard is lifted first.
  useEffect(() => {
    if (update.isSuccess) navigation.goBack();
  }, [update.isSuccess, navigation]);

  return (
    <ScrollScreen
      header={<ScreenHeader title={t('displayName.title')} />}
      footer={<Button label={t('common:save')} isBusy={update.isPending} onPress={saveName} />}
    >
      <FormTextField
        control={control}
        name="displayName"
        label={t('displayName.title')}
        hint={t('displayName.hint')}
        maxLength={MAX_DISPLAY_NAME_LENGTH}
        autoFocus
        autoComplete="name"
        enterKeyHint="done"
        onSubmitEditing={() => void saveName()}
      />
      {update.isError && <Banner tone="error" message={getErrorMessage(update.error)} />}
    </ScrollScreen>
  );
}
