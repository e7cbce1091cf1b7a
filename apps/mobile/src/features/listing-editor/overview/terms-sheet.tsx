import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { SaveButton } from '../../../components/operator/save-button';
import { useOpenPage } from '../../../state/use-open-page';
import { LinkItem } from '../../../ui/link-item';
import { RowCard } from '../../../ui/row-card';
import { Sheet } from '../../../ui/sheet';
import { Text } from '../../../ui/text';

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
          <LinkItem
            key={pageName}
            title={t(`terms.${pageName}`)}

            onPress={() => openPage(`/${pageName}`)}
          />
        ))}
      </RowCard>
    </Sheet>
  );
}
