import { TopicCard } from '@/components/settings/topic-card';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { TERMS_TOPICS } from '@/core/legal/terms';

export function TermsScreen() {
  return (
    <Screen>
      <Heading
        eyebrow="In plain words"
        title="Terms of use"
        message="You accept these when you sign in."
      />
      <Column gap="md">
        {TERMS_TOPICS.map((topic) => (
          <TopicCard key={topic.subject} {...topic} />
        ))}
      </Column>
    </Screen>
  );
}
