import { StyleSheet, View } from 'react-native';
import Svg, { Line, Rect } from 'react-native-svg';

import { Column } from '@/components/ui/layout';
import { Text } from '@/components/ui/text';
import { tint, type Colors } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { maxTextScale } from '@/constants/tokens';
import { formatFigure } from '@/core/overview/wording';

type Bar = { label: string; value: number | null; isMarked: boolean };

type Props = { name: string; bars: Bar[]; color: keyof Colors; isPercent: boolean };

const HEIGHT = 88;
const LEAST_HEIGHT = 3;
const BAR_SHARE = 0.68;
// More labels than this have no room on a small phone, so then only the ends have one.
const MAX_LABELS = 6;
// Keeps the bars of a new company from filling the whole width.
const MIN_COLUMNS = 4;

const percent = (share: number) => `${100 * share}%` as const;
const columnsOf = (bars: Bar[]) => Math.max(MIN_COLUMNS, bars.length);

function Labels({ bars, isPercent }: Pick<Props, 'bars' | 'isPercent'>) {
  const hasRoom = bars.length <= MAX_LABELS;
  const labelled = bars.filter((_, index) => hasRoom || index === 0 || index === bars.length - 1);
  const underBar = { width: percent(1 / columnsOf(bars)), alignItems: 'center' } as const;

  return (
    <View aria-hidden style={[styles.labels, !hasRoom && styles.atBothEnds]}>
      {labelled.map(({ label, value, isMarked }, index) => (
        <View key={label} style={hasRoom ? underBar : index > 0 && styles.atEnd}>
          <Text
            variant="smallStrong"
            tone={isMarked ? 'text' : 'muted'}
            maxFontSizeMultiplier={maxTextScale.column}
          >
            {formatFigure(value, isPercent)}
          </Text>
          <Text variant="small" tone="muted" maxFontSizeMultiplier={maxTextScale.column}>
            {label}
          </Text>
        </View>
      ))}
    </View>
  );
}

export function BarChart({ name, bars, color, isPercent }: Props) {
  const colors = useColors();
  const highest = Math.max(1, ...bars.map(({ value }) => value ?? 0));
  const spoken = bars.map(
    ({ label, value }) =>
      `${label}: ${value === null ? 'no figure' : formatFigure(value, isPercent)}`,
  );

  return (
    <Column gap="sm" accessible role="img" aria-label={`${name}. ${spoken.join(', ')}`}>
      <Svg width="100%" height={HEIGHT}>
        {[1, HEIGHT / 2].map((y) => (
          <Line
            key={y}
            x1={0}
            x2="100%"
            y1={y}
            y2={y}
            stroke={colors.border}
            strokeDasharray="3 4"
          />
        ))}
        {bars.map(({ label, value, isMarked }, index) => {
          const height = Math.max(LEAST_HEIGHT, (HEIGHT * (value ?? 0)) / highest);
          const box = {
            x: percent((index + (1 - BAR_SHARE) / 2) / columnsOf(bars)),
            y: HEIGHT - height,
            width: percent(BAR_SHARE / columnsOf(bars)),
            height,
          };
          const fill = isMarked ? colors[color] : tint(colors[color], 0.35);
          return (
            <Rect
              key={label}
              {...box}
              rx={Math.min(5, height / 2)}
              fill={value === null ? colors.border : fill}
            />
          );
        })}
      </Svg>
      <Labels bars={bars} isPercent={isPercent} />
    </Column>
  );
}

const styles = StyleSheet.create({
  labels: { flexDirection: 'row' },
  atBothEnds: { justifyContent: 'space-between' },
  atEnd: { alignItems: 'flex-end' },
});
