import { StyleSheet } from 'react-native';

import { Card } from '@/components/ui/card';
import { EmptyState } from '@/components/ui/empty-state';
import { IconBadge } from '@/components/ui/icon-badge';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';

const STEPS = [
  { icon: 'calendar', tone: 'lunch', text: 'Say when\nyou’re free' },
  { icon: 'people', tone: 'primary', text: 'Get a match\nnearby' },
  { icon: 'chatbubbles', tone: 'coffee', text: 'Pick a place\ntogether' },
] as const;

export function NoSlots() {
  return (
    <>
      <EmptyState
        icon="cafe"
        tone="lunch"
        title="Start with a slot"
        message="No slots yet — add your first lunch or coffee."
      />
      <Card>
        <Row wrap style={styles.steps}>
          {STEPS.map(({ icon, tone, text }) => (
            <Column key={icon} gap="sm" style={styles.step}>
              <IconBadge icon={icon} tone={tone} />
              <Text variant="smallStrong" centered>
                {text}
              </Text>
            </Column>
          ))}
        </Row>
      </Card>
    </>
  );
}

const styles = StyleSheet.create({
  steps: { justifyContent: 'space-around' },
  step: { alignItems: 'center' },
});
