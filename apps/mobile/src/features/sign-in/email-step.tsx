import { zodResolver } from '@hookform/resolvers/zod';
import { emailSchema } from '@takeout/domain/account/sign-in';
import type { ReactNode } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { z } from 'zod';
import type { SignInIntent } from '../../services/navigation-types';
import { useOpenPage } from '../../state/use-open-page';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { FormTextField } from '../../ui/form-text-field';
import { Text } from '../../ui/text';
import { useCodeRequest, type SentCode } from './use-code-request';
import { useFailureMessage } from './use-failure-message';

const emailFormSchema = z.object({ email: emailSchema });

interface EmailStepProps {
  intent: SignInIntent | undefined;
  initialEmail: string;
  onCodeSent: (sentCode: SentCode) => void;
}

export function EmailStep({ intent, initialEmail, onCodeSent }: EmailStepProps): ReactNode {
  const { t } = useTranslation('sign-in');
  const openPage = useOpenPage();
  const codeRequest = useCodeRequest();
  const failureMessage = useFailureMessage(codeRequest.error);
  const { control, handleSubmit, formState } = useForm({
    resolver: zodResolver(emailFormSchema),
    defaultValues: { email: initialEmail },
  });
  const sendCode = handleSubmit(({ email }) =>
    codeRequest.mutate(email, { onSuccess: onCodeSent }),
  );

  return (
    <>
      <Text color="secondaryText">
        {intent?.kind === 'favourite'
          ? t('reason.favourite', { name: intent.listing.name })
          : t(`reason.${intent?.kind ?? 'general'}`)}
      </Text>
      <FormTextField
        control={control}
        name="email"
        label={t('emailLabel')}
        placeholder={t('emailPlaceholder')}
        hint={t('emailHint')}
        error={formState.errors.email?.message === 'required' ? t('emailRequired') : undefined}
        autoFocus
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
        submitBehavior="submit"
        onSubmitEditing={() => void sendCode()}
      />
      {failureMessage && <Banner tone="error" message={failureMessage} />}
      <View>
        <Button label={t('sendCode')} isBusy={codeRequest.isPending} onPress={sendCode} />
        <View style={styles.links}>
          <Button
            variant="text"
            size="small"
            label={t('terms')}
            onPress={() => openPage('/terms')}
          />
          <Button
            variant="text"
            size="small"
            label={t('privacy')}
            onPress={() => openPage('/privacy')}
          />
        </View>
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  links: { flexDirection: 'row', flexWrap: 'wrap', justifyContent: 'center' },
});
