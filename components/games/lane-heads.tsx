import { range } from 'es-toolkit';
import { StyleSheet, View } from 'react-native';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { space } from '@/constants/tokens';
import type { Person } from '@/core/model/user';

import { LaneAvatar } from './lane-avatar';

type Props = { players: Person[]; laneCount: number };

/** Who starts on each lane. It is part of the drawing, so its text keeps its size. */
export function LaneHeads({ players, laneCount }: Props) {
  return (
    <View aria-hidden style={styles.heads}>
      {range(laneCount).map((lane) => (
        <Column key={lane} gap="xs" fill style={styles.head}>
          <LaneAvatar lane={lane} person={players[lane]} size={48} />
          <Text
            variant="smallStrong"
            tone={players[lane] ? 'text' : 'muted'}
            numberOfLines={1}
            allowFontScaling={false}
          >
            {players[lane]?.displayName.split(' ')[0] ?? 'Free'}
          </Text>
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heads: { flexDirection: 'row' },
  head: { alignItems: 'center', paddingHorizontal: space.xs },
});
