import { TopicCard } from '@/components/settings/topic-card';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { LinkRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { PRIVACY_TOPICS } from '@/core/legal/privacy';
import { useSupport } from '@/domains/settings/useSupport';

export function PrivacyScreen() {
  const support = useSupport();

  return (
    <Screen>
      <Heading
        eyebrow="In plain words"
        title="What Noonish collects"
        message="What it needs to match you, and who can see it."
      />
      <Column gap="md">
        {PRIVACY_TOPICS.map((topic) => (
          <TopicCard key={topic.subject} {...topic} />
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
