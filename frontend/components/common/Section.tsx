import type { ReactNode } from 'react';
import { Column } from './layout';
import { Text } from './Text';

export function Section({ title, children }: { title: string; children: ReactNode }) {
  return (
    <Column gap="sm">
      <Text variant="heading" level={2}>
        {title}
      </Text>
      <Column>{children}</Column>
    </Column>
  );
}
