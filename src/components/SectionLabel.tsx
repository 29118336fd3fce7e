import type { ReactNode } from 'react';
import { Text } from './Text';

export function SectionLabel({ children }: { children: string }): ReactNode {
  return (
    <Text variant="overline" color="textMuted" role="heading">
      {children}
    </Text>
  );
}
