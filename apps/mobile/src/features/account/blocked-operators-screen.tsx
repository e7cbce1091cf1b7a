import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useServices } from '../../services/services-context';
import { useBlockedOperators } from '../../state/blocked-operators';
import { Button } from '../../ui/button';
import { EmptyState } from '../../ui/empty-state';
import { ListItem } from '../../ui/list-item';
import { RowCard } from '../../ui/row-card';
import { ScreenHeader } from '../../ui/screen-header';
import { ScrollScreen } from '../../ui/scroll-screen';
import { Text } from '../../ui/text';

export function BlockedOperatorsScreen(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'blocked' });
  const { toast } = useServices();
  const { blockedOperators, unblockOperator } = useBlockedOperators();

  function handleUnblock(ownerId: string): void {
    unblockOperator(ownerId);
    toast.show(t('unblocked'), 'success');
  }

  return (
    <ScrollScreen header={<ScreenHeader title={t('title')} />}>
      {blockedOperators.length === 0 ? (
        <EmptyState
          isInline
          illustration="shop"
          title={t('emptyTitle')}
          message={t('emptyMessage')}
        />
      ) : (
        <>
          <Text color="secondaryText">{t('description')}</Text>
          <RowCard>
            {blockedOperators.map(({ ownerId, listingName: name }) => (
              <ListItem
                key={ownerId}
                title={t('operatorOf', { name })}
                trailing={
                  <Button
                    variant="secondary"
                    size="small"
                    label={t('unblock')}
                    accessibilityLabel={t('unblockLabel', { name })}
                    onPress={() => handleUnblock(ownerId)}
                  />
                }
              />
            ))}
          </RowCard>
        </>
      )}
    </ScrollScreen>
  );
}
