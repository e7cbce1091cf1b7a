import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../ui/button';
import { Text } from '../../ui/text';
import { SPACING } from '../../ui/theme/tokens';
import { useResendCountdown } from './use-resend-countdown';

interface CodeActionsProps {
  sentAtMs: number;
  isVerifying: boolean;
  isResending: boolean;
  /** Makes the resend the main button. */
  needsNewCode: boolean;
  onResend: () => void;
  onChangeEmail: () => void;
}

export function CodeActions(props: CodeActionsProps): ReactNode {
  const { isVerifying, isResending, needsNewCode, onResend } = props;
  const { t } = useTranslation('sign-in');
  const seconds = useResendCountdown(props.sentAtMs);
  const canResend = seconds === 0 && !isVerifying;

  return (
    <>
      {canResend && needsNewCode && (
        <Button label={t('sendNewCode')} isBusy={isResending} onPress={onResend} />
      )}
      <View style={styles.row}>
        {canResend && !needsNewCode && (
          <Button variant="text" label={t('resend')} isBusy={isResending} onPress={onResend} />
        )}
        {!canResend && (
          <Text color="secondaryText" style={styles.status}>
            {isVerifying ? t('verifying') : t('resendIn', { seconds })}
          </Text>
        )}
        <Button variant="text" label={t('changeEmail')} onPress={props.onChangeEmail} />
      </View>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    // Aligns the labels of the text buttons with the boxes.
    marginHorizontal: -SPACING.sm,
  },
  status: { paddingHorizontal: SPACING.sm },
});
