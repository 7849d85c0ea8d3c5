import { sortBy } from 'es-toolkit';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';

import { useColors } from '@/constants/theme';
import { space } from '@/constants/tokens';
import { descentsOf } from '@/core/games/ladder';
import { layOutLadder } from '@/core/games/ladderLayout';
import type { Ladder } from '@/core/model/games';
import type { Person } from '@/core/model/user';

import { laneTone } from './gameLook';
import { LadderTrail, type TrailState } from './ladder-trail';
import { LaneAvatar } from './lane-avatar';
import { LaneHeads } from './lane-heads';
import { RoleTile } from './role-tile';

// Leaves room for the heading and the buttons, so that the whole run shows without scrolling.
const SHARE_OF_WINDOW = 0.33;

type Props = {
  ladder: Ladder;
  players: Person[];
  /** The lanes before this one have arrived, and those after it wait. */
  runningLane: number;
  onArrive: () => void;
};

/** The ladder across the page. A screen reader gets the result from the list beneath it. */
export function LadderBoard({ ladder, players, runningLane, onArrive }: Props) {
  const colors = useColors();
  const window = useWindowDimensions();
  const size = { width: window.width - 2 * space.gutter, height: window.height * SHARE_OF_WINDOW };
  const { rails, rungs, wayFrom } = layOutLadder(ladder, size);

  function stateOf(lane: number): TrailState {
    if (lane === runningLane) return 'running';
    return lane < runningLane ? 'arrived' : 'waiting';
  }

  return (
    <View aria-hidden>
      <LaneHeads players={players} laneCount={rails.length} />
      <View style={styles.lanes}>
        <Svg {...size}>
          {[...rails, ...rungs].map((line, index) => (
            <Line key={index} {...line} stroke={colors.border} strokeWidth={4} />
          ))}
        </Svg>
        {players.map((person, lane) => (
          <LadderTrail
            key={person.id}
            way={wayFrom(lane)}
            color={colors[laneTone(lane)]}
            state={stateOf(lane)}
            onArrive={onArrive}
          >
            <LaneAvatar lane={lane} person={person} size={34} />
          </LadderTrail>
        ))}
      </View>
      <View style={styles.feet}>
        {sortBy(descentsOf(ladder), ['end']).map(({ start, role }) => (
          <RoleTile
            key={start}
            role={role}
            isUncovered={stateOf(start) === 'arrived'}
            tone={players[start] && laneTone(start)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  lanes: { marginTop: space.sm, zIndex: 1 },
  feet: { flexDirection: 'row' },
});
