import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../../components/operator/save-button';
import { useOpenPage } from '../../../state/use-open-page';
import { Icon } from '../../../ui/icon';
import { ListItem } from '../../../ui/list-item';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';
import { RowCard } from '../row-card';

const PAGE_NAMES = ['terms', 'privacy'] as const;

interface TermsSheetProps {
  isOpen: boolean;
  onAnswer: (isAccepted: boolean) => void;
}

export function TermsSheet({ isOpen, onAnswer }: TermsSheetProps): ReactNode {
  const { t } = useTranslation('listing-editor');
  const openPage = useOpenPage();
  return (
    <Sheet
      isOpen={isOpen}
      title={t('terms.title')}
      onClose={() => onAnswer(false)}
      footer={<SaveButton label={t('terms.accept')} onPress={() => onAnswer(true)} />}
    >
      <Text>{t('terms.message')}</Text>
      <RowCard>
        {PAGE_NAMES.map((pageName) => (
          <ListItem
            key={pageName}
            title={t(`terms.${pageName}`)}
            trailing={<Icon name="open_in_new" size={20} color="secondaryText" />}
            hasChevron={false}
            onPress={() => openPage(`/${pageName}`)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
