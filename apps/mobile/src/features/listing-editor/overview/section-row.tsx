import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useHasDraft } from '../../../state/operator/drafts';
import { Icon, type IconName } from '../../../ui/icon';
import { ListItem } from '../../../ui/list-item';
import { Text } from '../../../ui/text';
import { useIsNarrow } from '../../../ui/use-is-narrow';

const STATE_STYLES = {
  complete: { textColor: 'secondaryText', mark: { name: 'check_circle-fill', color: 'open' } },
  optional: { textColor: 'secondaryText', mark: null },
  missing: { textColor: 'warning', mark: { name: 'radio_button_unchecked', color: 'warning' } },
  blocking: { textColor: 'error', mark: { name: 'error-fill', color: 'error' } },
} as const;

interface SectionRowProps {
  icon: IconName;
  title: string;
  summary: string;
  state: keyof typeof STATE_STYLES;
  draftKey: string;
  onPress: () => void;
}

export function SectionRow({
  icon,
  title,
  summary,
  state,
  draftKey,
  onPress,
}: SectionRowProps): ReactNode {
  const { t } = useTranslation('listing-editor');
  const hasDraft = useHasDraft(draftKey);
  const { textColor, mark } = STATE_STYLES[state];
  return (
    <ListItem
      icon={useIsNarrow() ? undefined : icon}
      title={title}
      subtitle={
        <>
          <Text variant="meta" color={textColor} role={state === 'blocking' ? 'alert' : undefined}>
            {summary}
          </Text>
          {hasDraft && (
            <Text variant="meta" color="warning" isBold>
              {t('overview.unsavedChanges')}
            </Text>
          )}
        </>
      }
      trailing={mark && <Icon size={20} {...mark} />}
      onPress={onPress}
    />
  );
}
