import { StyleSheet, useWindowDimensions, View, type ViewProps } from 'react-native';

import { maxTextScale, space } from '@/constants/tokens';

type Props = ViewProps & {
  gap?: keyof typeof space;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
};

export function Column({ gap, fill, style, ...props }: Props) {
  return <View style={[gap && { gap: space[gap] }, fill && styles.fill, style]} {...props} />;
}

export function Row({ gap = 'sm', wrap, style, ...props }: Props & { wrap?: boolean }) {
  return <Column gap={gap} style={[styles.row, wrap && styles.wrap, style]} {...props} />;
}

const MIN_WORDS_WIDTH = 116;

/** The words of a row that wraps. Before they get too narrow to read, what follows moves beneath. */
export function Words(props: ViewProps) {
  const { fontScale } = useWindowDimensions();
  const flexBasis = MIN_WORDS_WIDTH * Math.min(fontScale, maxTextScale.tight);
  return <View style={[styles.words, { flexBasis }]} {...props} />;
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  row: { flexDirection: 'row', alignItems: 'center' },
  wrap: { flexWrap: 'wrap' },
  words: { flexGrow: 1, flexShrink: 1 },
});
