import { Icon, type IconName } from '@/components/ui/icon';
import { Text } from '@/components/ui/text';
import { Touchable } from '@/components/ui/touchable';
import { tint } from '@/constants/palette';
import { themedStyles } from '@/constants/theme';
import { maxTextScale, radius, space, TOUCH_TARGET } from '@/constants/tokens';

type Props = {
  icon: IconName;
  label: string;
  spokenLabel: string;
  disabled?: boolean;
  onPress: () => void;
};

export function ActionTile({ icon, label, spokenLabel, ...press }: Props) {
  const styles = useStyles();
  return (
    <Touchable aria-label={spokenLabel} style={styles.tile} {...press}>
      <Icon name={icon} tone="primary" size={18} />
      <Text
        aria-hidden
        variant="smallStrong"
        tone="primary"
        maxFontSizeMultiplier={maxTextScale.column}
      >
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flex: 1,
    minHeight: TOUCH_TARGET,
    alignItems: 'center',
    paddingTop: space.sm,
    paddingBottom: space.xs,
    borderRadius: radius.field,
    backgroundColor: tint(colors.primary),
  },
}));
