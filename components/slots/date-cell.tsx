import { format, parseISO } from 'date-fns';
import { compact } from 'es-toolkit';
import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { tint } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { maxTextScale, radius, space, TOUCH_TARGET } from '@/constants/tokens';
import type { Chance } from '@/core/matching/hints';
import type { Kind } from '@/core/model/slot';
import { formatDate } from '@/core/time/format';
import type { CalendarDate } from '@/core/time/types';

export const CHANCE_LABELS: Record<Chance, string> = {
  likely: 'Someone fits',
  maybe: 'Someone may fit',
};

const DOT_SIZE = 8;

export function ChanceDot({ chance }: { chance: Chance }) {
  const styles = useStyles();
  return <View style={[styles.dot, chance === 'likely' && styles.filledDot]} />;
}

type Props = {
  date: CalendarDate;
  kind: Kind;
  isToday: boolean;
  isChosen: boolean;
  /** A date on which the member is away can't be chosen. A closed one can. */
  note?: 'Away' | 'Closed';
  chance?: Chance;
  onPress: () => void;
};

export function DateCell({ date, kind, isToday, isChosen, note, chance, onPress }: Props) {
  const styles = useStyles();
  const hue = useColors()[kind];

  return (
    <Touchable
      role="checkbox"
      aria-label={formatDate(date)}
      accessibilityHint={compact([note, chance && CHANCE_LABELS[chance]]).join('. ')}
      aria-checked={isChosen}
      disabled={note === 'Away'}
      onPress={onPress}
      style={[styles.cell, isChosen && { backgroundColor: tint(hue), borderColor: hue }]}
    >
      <Text
        variant="smallStrong"
        tone={isChosen ? kind : 'muted'}
        centered
        maxFontSizeMultiplier={maxTextScale.column}
      >
        {isToday ? 'Today' : format(parseISO(date), 'd MMM')}
      </Text>
      {note ? (
        <Text variant="tab" tone="muted" maxFontSizeMultiplier={maxTextScale.column}>
          {note}
        </Text>
      ) : (
        chance && <ChanceDot chance={chance} />
      )}
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  cell: {
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.field,
    borderWidth: 1,
    borderColor: colors.surface,
    backgroundColor: colors.surface,
  },
  dot: {
    width: DOT_SIZE,
    height: DOT_SIZE,
    marginVertical: space.xs / 2,
    borderRadius: radius.pill,
    borderWidth: 1.5,
    borderColor: colors.success,
  },
  filledDot: { backgroundColor: colors.success },
}));
