import { StyleSheet } from 'react-native';

import { LaneHeads } from '@/components/games/lane-heads';
import { Button } from '@/components/ui/button';
import { Chip } from '@/components/ui/chip';
import { FieldNote } from '@/components/ui/field-note';
import { FormField } from '@/components/ui/form-field';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { Column, Row } from '@/components/ui/layout';
import { Screen } from '@/components/ui/screen';
import { space, typography } from '@/constants/tokens';
import { playersOf } from '@/core/games/players';
import { personIn, type Match } from '@/core/model/match';
import { useLadderForm } from '@/domains/games/useLadderForm';
import { LeaveGuard } from '@/navigation/leave-guard';

type Props = { match: Match; onStarted: (resultId: string) => void };

export function LadderSetup({ match, onStarted }: Props) {
  const form = useLadderForm(match, onStarted);
  const players = playersOf(match).map((userId) => personIn(match, userId));

  return (
    <Screen
      footer={
        <Button
          label="Run the ladder"
          icon="play"
          pending={form.isStarting}
          onPress={form.submit}
        />
      }
    >
      <Heading
        eyebrow="Let luck decide"
        title="Set the roles"
        message="Everyone has the same chance of each one."
      />
      <Column gap="sm">
        <LaneHeads players={players} laneCount={form.fields.length} />
        {form.hasFreeLanes && (
          <FieldNote hint="With more roles than people, the extra roles go to nobody." />
        )}
      </Column>
      <Row wrap>
        {form.suggestions.map(({ name, isChosen, choose }) => (
          <Chip key={name} label={name} selected={isChosen} onPress={choose} />
        ))}
      </Row>
      <Column gap="lg">
        {form.fields.map(({ id }, index) => (
          <Row key={id} style={styles.role}>
            <Column fill>
              <FormField
                control={form.control}
                name={`rows.${index}.role`}
                label={`Role ${index + 1}`}
                placeholder="Name a small job"
                enterKeyHint="done"
              />
            </Column>
            {form.hasFreeLanes && (
              <Column style={styles.remove}>
                <IconButton
                  icon="close"
                  label={`Remove role ${index + 1}`}
                  onPress={() => form.remove(index)}
                />
              </Column>
            )}
          </Row>
        ))}
        {form.canAdd && (
          <Button label="Add a role" icon="add" variant="outline" compact onPress={form.add} />
        )}
      </Column>
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}

const styles = StyleSheet.create({
  role: { alignItems: 'flex-start' },
  // Level with the input, past the field's label.
  remove: { marginTop: typography.eyebrow.lineHeight + space.md },
});
