import { useAtom } from 'jotai';
import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { preferredLocaleAtom } from '../../state/language';
import { ListItem } from '../../ui/list-item';
import { RadioRow } from '../../ui/radio-row';
import { Sheet } from '../../ui/sheet';

const LOCALE_OPTIONS = [null, 'ja', 'en'] as const;

export function LanguageItem(): ReactNode {
  const { t } = useTranslation('account', { keyPrefix: 'language' });
  const [preferredLocale, setPreferredLocale] = useAtom(preferredLocaleAtom);
  const [isOpen, setIsOpen] = useState(false);
  return (
    <>
      <ListItem
        icon="language"
        title={t('title')}
        subtitle={t(preferredLocale ?? 'device')}
        onPress={() => setIsOpen(true)}
      />
      <Sheet isOpen={isOpen} title={t('title')} onClose={() => setIsOpen(false)}>
        <View role="radiogroup">
          {LOCALE_OPTIONS.map((locale) => (
            <RadioRow
              key={locale ?? 'device'}
              label={t(locale ?? 'device')}
              isSelected={locale === preferredLocale}
              onPress={() => {
                setPreferredLocale(locale);
                setIsOpen(false);
              }}
            />
          ))}
        </View>
      </Sheet>
    </>
  );
}
