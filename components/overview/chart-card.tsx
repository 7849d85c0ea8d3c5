import type { ReactNode } from 'react';

import { Card } from '@/components/ui/card';
import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

type Props = { title: string; detail: string; children: ReactNode };

export function ChartCard({ title, detail, children }: Props) {
  return (
    <Card>
      <Column>
        <Text variant="label" role="heading">
          {title}
        </Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Column>
      {children}
    </Card>
  );
}
