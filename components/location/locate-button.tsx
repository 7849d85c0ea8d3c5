import { ActivityIndicator, View } from 'react-native';

import { IconButton } from '@/components/ui/icon-button';
import { themedStyles, useColors } from '@/constants/theme';
import { radius, space, TOUCH_TARGET } from '@/constants/tokens';

/** Floats in a map's corner. */
export function LocateButton({ pending, onPress }: { pending: boolean; onPress: () => void }) {
  const styles = useStyles();
  const colors = useColors();
  return (
    <View style={styles.corner}>
      {pending ? (
        <ActivityIndicator aria-label="Finding your position" color={colors.onFill} />
      ) : (
        <IconButton icon="navigate" label="Use my position" variant="filled" onPress={onPress} />
      )}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  corner: {
    position: 'absolute',
    left: space.md,
    bottom: space.xxl,
    width: TOUCH_TARGET,
    height: TOUCH_TARGET,
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.primary,
  },
}));
