import { Component, useEffect, type PropsWithChildren, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../services/services-context';
import { EmptyState } from '../ui/empty-state';
import { Screen } from '../ui/screen';

function CrashScreen({ onRetry }: { onRetry: () => void }): ReactNode {
  const { t } = useTranslation(['shell', 'common']);
  const { splashScreen } = useServices();

  // After an error during start-up, the splash screen would otherwise cover this one.
  useEffect(() => splashScreen.hide(), [splashScreen]);

  return (
    <Screen edges={['top', 'bottom']}>
      <EmptyState
        illustration="warning"
        title={t('crashTitle')}
        message={t('crashMessage')}
        action={{ label: t('common:retry'), onPress: onRetry }}
      />
    </Screen>
  );
}

/** Replaces its children after a render error. A retry mounts them anew. */
export class ErrorBoundary extends Component<PropsWithChildren, { hasError: boolean }> {
  override state = { hasError: false };

  static getDerivedStateFromError(): { hasError: boolean } {
    return { hasError: true };
  }

  override render(): ReactNode {
    if (!this.state.hasError) return this.props.children;
    return <CrashScreen onRetry={() => this.setState({ hasError: false })} />;
  }
}
