import { Card } from '@/components/ui/card';
import { IconBadge } from '@/components/ui/icon-badge';
import { Row, Words } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import type { Topic } from '@/core/legal/topic';

const BADGES = {
  email: { icon: 'mail', tone: 'primary' },
  profile: { icon: 'person', tone: 'sky' },
  location: { icon: 'location', tone: 'coffee' },
  chats: { icon: 'chatbubbles', tone: 'lunch' },
  company: { icon: 'business', tone: 'sky' },
  diagnostics: { icon: 'pulse', tone: 'rose' },
  deletion: { icon: 'trash', tone: 'danger' },
  conduct: { icon: 'people', tone: 'primary' },
} as const;

export function TopicCard({ subject, title, paragraphs }: Topic) {
  return (
    <Card>
      <Row gap="md">
        <IconBadge {...BADGES[subject]} size={36} />
        <Words>
          <Text variant="label" role="heading">
            {title}
          </Text>
        </Words>
      </Row>
      {paragraphs.map((paragraph) => (
        <Text key={paragraph} variant="callout" tone="muted">
          {paragraph}
        </Text>
      ))}
    </Card>
  );
}
