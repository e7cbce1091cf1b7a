import { zodResolver } from '@hookform/resolvers/zod';
import { MAX_DISPLAY_NAME_LENGTH, userPatchSchema } from '@takeout/domain/account/user';
import { useMutation } from '@tanstack/react-query';
import { useSetAtom } from 'jotai';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { useErrorMessages } from '../../i18n/use-error-messages';
import { useServices } from '../../services/services-context';
import { useApiClient } from '../../state/app-state-context';
import { saveUserAtom } from '../../state/session/session-atoms';
import { useSession } from '../../state/session/use-session';
import { useSubmitGuard } from '../../state/use-submit-guard';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';

export function DisplayNameScreen(): ReactNode {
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

  useSubmitGuard({
    hasInput: formState.isDirty,
    isSubmitted: update.isSuccess,
    discardTitle: t('displayName.discardTitle'),
  });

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
