import { PRIVACY_TOPICS } from '@/components/settings/privacyTopics';
import { Card } from '@/components/ui/card';
import { Heading } from '@/components/ui/heading';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { useSupport } from '@/domains/settings/useSupport';

export function PrivacyScreen() {
  const support = useSupport();

  return (
    <Screen>
      <Heading
        eyebrow="In plain words"
        title="What Noonish collects"
        message="What it takes to seat you with someone, and who gets to see it."
      />
      <Column gap="md">
        {PRIVACY_TOPICS.map(({ icon, tone, title, paragraphs }) => (
          <Card key={title}>
            <Row gap="md">
              <IconBadge icon={icon} tone={tone} size={36} />
              <Text variant="label" role="heading">
                {title}
              </Text>
            </Row>
            {paragraphs.map((paragraph) => (
              <Text key={paragraph} variant="callout" tone="muted">
                {paragraph}
              </Text>
            ))}
          </Card>
        ))}
        <RowGroup>
          <LinkRow
            icon="help-buoy"
            label="Ask about your data"
            detail={support.email}
            onPress={support.write}
          />
        </RowGroup>
      </Column>
    </Screen>
  );
}
