import type { ReactNode } from 'react';
import { Text } from './text';

export function FieldLabel({ text }: { text: string }): ReactNode {
  return (
    <Text variant="meta" color="secondaryText" isBold>
      {text}
    </Text>
  );
}
