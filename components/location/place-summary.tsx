import type { IconName } from '@/components/ui/icon';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

type Props = { title: string; detail: string; icon?: IconName };

export function PlaceSummary({ title, detail, icon = 'location' }: Props) {
  return (
    <Row gap="md" accessible>
      <IconBadge icon={icon} />
      <Column fill>
        <Text variant="label" numberOfLines={2}>
          {title}
        </Text>
        <Text variant="small" tone="muted" numberOfLines={2}>
          {detail}
        </Text>
      </Column>
    </Row>
  );
}
