import type { StatusLabel, StatusTone } from '@takeout/domain/labels/status-labels';
import type { ReactNode } from 'react';
import { Text } from '../ui/text';
import type { ColorName } from '../ui/theme/colors';

const TONE_COLORS: Record<StatusTone, ColorName> = {
  open: 'open',
  warning: 'warning',
  error: 'error',
  neutral: 'secondaryText',
};

interface StatusLineProps {
  label: Pick<StatusLabel, 'tone' | 'word' | 'detail'>;
}

export function StatusLine({ label }: StatusLineProps): ReactNode {
  return (
    <Text variant="meta" color="secondaryText">
      <Text variant="meta" color={TONE_COLORS[label.tone]} isBold>
        {label.word}
      </Text>
      {label.detail !== null && ` · ${label.detail}`}
    </Text>
  );
}
