import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useBlockedOperators } from '../../state/blocked-operators';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { ScreenHeader } from '../../ui/screen-header';

/** Shown straight after blocking, and when a shared link leads to a blocked operator's listing. */
export function BlockedListingScreen({ ownerId }: { ownerId: string }): ReactNode {
  const { t } = useTranslation('listing-detail');
  const { unblockOperator } = useBlockedOperators();
  return (
    <Screen edges={['top', 'bottom']}>
      <ScreenHeader />
      <EmptyState
        illustration="blocked"
        title={t('block.blockedTitle')}
        message={t('block.blockedMessage')}
        action={{ label: t('block.unblock'), onPress: () => unblockOperator(ownerId) }}
      />
    </Screen>
  );
}
