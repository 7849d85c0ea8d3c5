import type { ReactNode } from 'react';

import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row, Words } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Tone } from '@/constants/palette';

type Props = { icon: IconName; tone?: Tone; label: string; detail: string; children?: ReactNode };

/** A plan's next step. Its children are the buttons that take it. */
export function StepRow({ icon, tone, label, detail, children }: Props) {
  return (
    <Row gap="md" wrap>
      <IconBadge icon={icon} tone={tone} size={36} />
      <Words>
        <Text variant="calloutStrong">{label}</Text>
        <Text variant="small" tone="muted">
          {detail}
        </Text>
      </Words>
      {children}
    </Row>
  );
}
