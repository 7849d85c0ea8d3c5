import { View } from 'react-native';

import { Text } from '@/components/ui/text';
import { themedStyles } from '@/constants/theme';
import { radius, space } from '@/constants/tokens';
import type { BalanceOptions, Side } from '@/core/model/games';

import { SideCard } from './side-card';

const BADGE = 48;

type Props = { question: BalanceOptions; picked: Side | undefined; onPick: (side: Side) => void };

export function SidePicker({ question, ...choice }: Props) {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label="Your side" style={styles.picker}>
      <SideCard side="A" option={question.optionA} {...choice} />
      <View aria-hidden style={styles.badge}>
        <Text variant="label" allowFontScaling={false}>
          or
        </Text>
      </View>
      <SideCard side="B" option={question.optionB} {...choice} />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  picker: { flexGrow: 1 },
  badge: {
    width: BADGE,
    height: BADGE,
    alignSelf: 'center',
    alignItems: 'center',
    justifyContent: 'center',
    marginVertical: (space.md - BADGE) / 2,
    borderRadius: radius.pill,
    backgroundColor: colors.page,
    zIndex: 1,
  },
}));
