import type { ComponentProps } from 'react';

import { Touchable } from '@/components/ui/touchable';
import { fillOf } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { radius, space, TOUCH_TARGET } from '@/constants/tokens';
import type { Kind } from '@/core/model/slot';

type Props = ComponentProps<typeof Touchable> & { kind: Kind; isChosen: boolean };

/** A tall chip, which fills with the hue of the slot's kind when it is chosen. */
export function Tile({ kind, isChosen, ...props }: Props) {
  const styles = useStyles();
  const hue = useColors()[fillOf(kind).background];
  return (
    <Touchable
      aria-checked={isChosen}
      style={[styles.tile, isChosen && { backgroundColor: hue, borderColor: hue }]}
      {...props}
    />
  );
}

const useStyles = themedStyles((colors) => ({
  tile: {
    flexGrow: 1,
    minWidth: TOUCH_TARGET + space.sm,
    alignItems: 'center',
    gap: space.xs,
    paddingVertical: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
}));
