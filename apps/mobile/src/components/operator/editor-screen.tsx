import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../../state/connectivity';
import { Banner } from '../../ui/banner';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { DISABLED_OPACITY, SPACING } from '../../ui/theme/tokens';
import { SaveError } from './save-error';

interface EditorScreenProps extends Omit<ComponentProps<typeof ScrollScreen>, 'header'> {
  title: string;
  headerAction?: ReactNode;
  isRestored?: boolean;
  /** The failure of the last save, shown above the footer. */
  error?: unknown;
}

/** The frame of an editor. Offline, it dims its content and blocks touches on it. */
export function EditorScreen({
  title,
  headerAction,
  isRestored = false,
  error,
  footer,
  children,
  ...screenProps
}: EditorScreenProps): ReactNode {
  const { t } = useTranslation('operator');
  const isOffline = useIsOffline();
  return (
    <ScrollScreen
      header={
        <>
          <ScreenHeader title={title} trailing={headerAction} />
          {isOffline && <Banner icon="cloud_off" message={t('offline')} style={styles.banner} />}
          {isRestored && !isOffline && (
            <Banner icon="history" message={t('draftRestored')} style={styles.banner} />
          )}
        </>
      }
      footer={
        <>
          {!isOffline && <SaveError error={error} />}
          {footer}
        </>
      }
      {...screenProps}
    >
      <View style={[styles.content, isOffline && styles.disabled]}>{children}</View>
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.lg },
  disabled: { opacity: DISABLED_OPACITY, pointerEvents: 'none' },
});
