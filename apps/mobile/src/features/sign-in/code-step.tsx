import type { Session } from '@takeout/domain/account/sign-in';
import type { ReactNode } from 'react';
import { Trans, useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useServices } from '../../services/services-context';
import { Button } from '../../ui/button';
import { FieldError } from '../../ui/field-error';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { MAX_COMPACT_FONT_SCALE } from '../../ui/theme/typography';
import { CodeInput } from './code-input';
import { CodeActions } from './code-actions';
import type { PendingSignIn } from './pending-sign-in';
import { classifyFailure } from './sign-in-failure';
import { useCodeEntry } from './use-code-entry';
import { useCodeRequest, type SentCode } from './use-code-request';
import { useFailureMessage } from './use-failure-message';

interface CodeStepProps {
  pendingSignIn: PendingSignIn;
  onCodeSent: (sentCode: SentCode) => void;
  onVerified: (session: Session) => void;
  onChangeEmail: () => void;
}

/** A component given to `Trans` keeps its own children, so the address is never parsed as markup. */
function EmailAddress({ email }: { email: string }): ReactNode {
  return (
    <Text isBold maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
      {email}
    </Text>
  );
}

export function CodeStep(props: CodeStepProps): ReactNode {
  const { email, sentAtMs, intent } = props.pendingSignIn;
  const { t } = useTranslation('sign-in');
  const { toast } = useServices();
  const entry = useCodeEntry(email, props.onVerified);
  const codeRequest = useCodeRequest();
  const failure = entry.error && classifyFailure(entry.error);
  const failureMessage = useFailureMessage(codeRequest.error ?? entry.error);

  function enterDigits(digits: string): void {
    codeRequest.reset();
    entry.enterDigits(digits);
  }

  function resendCode(): void {
    codeRequest.mutate(email, {
      onSuccess(sentCode) {
        toast.show(t('resent'), 'success');
        props.onCodeSent(sentCode);
      },
    });
  }

  return (
    <>
      {/* Capped, so that large text does not push the code boxes under the keyboard. */}
      <View style={styles.instructions}>
        <Text color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
          <Trans
            t={t}
            i18nKey="codeSentTo"
            components={{ email: <EmailAddress email={email} /> }}
          />
        </Text>
        {intent?.kind === 'favourite' && (
          <Text color="secondaryText" maxFontSizeMultiplier={MAX_COMPACT_FONT_SCALE}>
            {t('thenFavourite', { name: intent.listing.name })}
          </Text>
        )}
      </View>
      <View style={styles.entry}>
        <CodeInput
          digits={entry.digits}
          isInvalid={failure !== null && failure !== 'unavailable'}
          isLocked={entry.isVerifying}
          onChange={enterDigits}
        />
        <FieldError message={failureMessage} />
        {failure === 'unavailable' && (
          <Button label={t('tryAgain')} onPress={() => enterDigits(entry.digits)} />
        )}
        <CodeActions
          sentAtMs={sentAtMs}
          isVerifying={entry.isVerifying}
          isResending={codeRequest.isPending}
          needsNewCode={failure === 'expiredCode' || failure === 'exhaustedCode'}
          onResend={resendCode}
          onChangeEmail={props.onChangeEmail}
        />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  instructions: { gap: SPACING.xs },
  entry: { gap: SPACING.md },
});
