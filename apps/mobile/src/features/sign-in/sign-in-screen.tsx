import { useAtom } from 'jotai';
import { useEffect, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { RootScreenProps } from '../../services/navigation-types';
import { SheetPanel } from '../../ui/sheet-panel';
import { CodeStep } from './code-step';
import { EmailStep } from './email-step';
import { pendingSignInAtom } from './pending-sign-in';
import type { SentCode } from './use-code-request';
import { useSignInCompletion } from './use-sign-in-completion';

export function SignInScreen({ navigation, route }: RootScreenProps<'SignIn'>): ReactNode {
  const intent = route.params?.intent;
  const { t } = useTranslation('sign-in');
  const completeSignIn = useSignInCompletion(intent);
  const [savedSignIn, saveSignIn] = useAtom(pendingSignInAtom);
  // A copy, so that the sheet keeps its content while it closes.
  const [pendingSignIn, setPendingSignIn] = useState(savedSignIn);
  const [initialEmail, setInitialEmail] = useState('');

  useEffect(() => {
    saveSignIn(pendingSignIn);
    return navigation.addListener('beforeRemove', () => saveSignIn(null));
  }, [navigation, pendingSignIn, saveSignIn]);

  function showCodeStep(sentCode: SentCode): void {
    setPendingSignIn({ ...sentCode, intent });
  }

  function showEmailStep(email: string): void {
    setInitialEmail(email);
    setPendingSignIn(null);
  }

  return (
    <SheetPanel
      title={t(pendingSignIn ? 'codeTitle' : 'emailTitle')}
      onClose={() => navigation.goBack()}
    >
      {pendingSignIn ? (
        <CodeStep
          // A new code starts with empty boxes and no error.
          key={pendingSignIn.sentAtMs}
          pendingSignIn={pendingSignIn}
          onCodeSent={showCodeStep}
          onVerified={completeSignIn}
          onChangeEmail={() => showEmailStep(pendingSignIn.email)}
        />
      ) : (
        <EmailStep intent={intent} initialEmail={initialEmail} onCodeSent={showCodeStep} />
      )}
    </SheetPanel>
  );
}
