import { StyleSheet } from 'react-native';

import { AvatarStack } from '@/components/ui/avatar-stack';
import { Column, Row } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { idsOn, optionOn } from '@/core/games/balance';
import { SIDES, type BalanceAnswer, type BalanceOptions } from '@/core/model/games';
import { personIn, type Match } from '@/core/model/match';

import { SIDE_TONES } from './gameLook';
import { SplitBar } from './split-bar';

type Props = { match: Match; question: BalanceOptions; answers: BalanceAnswer[] };

/** How a round came out, with who chose what under each end of the bar. */
export function BalanceSplit({ match, question, answers }: Props) {
  const sides = SIDES.map((side) => {
    const people = idsOn(side, answers).map((userId) => personIn(match, userId));
    const names = people.map(({ displayName }) => displayName).join(', ') || 'Nobody';
    return { side, option: optionOn(side, question), people, names };
  });

  return (
    <Column gap="sm">
      {answers.length > 0 && (
        <SplitBar onA={idsOn('A', answers).length} onB={idsOn('B', answers).length} />
      )}
      {/* The options have a row of their own, so the avatars stay level when one of them wraps. */}
      <Row aria-hidden gap="lg" style={styles.sides}>
        {sides.map(({ side, option }) => (
          <Column key={side} fill>
            <Text variant="label" tone={SIDE_TONES[side]} style={side === 'B' && styles.endText}>
              {option}
            </Text>
          </Column>
        ))}
      </Row>
      <Row gap="lg" style={styles.sides}>
        {sides.map(({ side, option, people, names }) => (
          <Column
            key={side}
            gap="xs"
            fill
            accessible
            aria-label={`${option}: ${names}`}
            style={side === 'B' && styles.end}
          >
            <AvatarStack people={people} size={32} />
            <Text variant="small" tone="muted" style={side === 'B' && styles.endText}>
              {names}
            </Text>
          </Column>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({
  sides: { alignItems: 'flex-start' },
  end: { alignItems: 'flex-end' },
  endText: { textAlign: 'right' },
});
