import { StyleSheet, View } from 'react-native';

import { tint, type Tone } from '@/constants/palette';
import { useColors } from '@/constants/theme';
import { radius, space, TOUCH_TARGET } from '@/constants/tokens';

import type { Action } from './button';
import { Icon, type IconName } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';
import { useAnnouncement } from './useAnnouncement';

type Props = { message: string; tone?: Tone; icon?: IconName; actions?: Action[] };

export function Banner({ message, tone = 'primary', icon = 'information-circle', actions }: Props) {
  const color = useColors()[tone];
  useAnnouncement(message);

  return (
    <Row
      gap="md"
      style={[styles.banner, { backgroundColor: tint(color), borderColor: tint(color, 0.28) }]}
    >
      <Icon name={icon} tone={tone} />
      <Column fill>
        <Text variant="callout">{message}</Text>
        {actions && (
          <View style={styles.actions}>
            {actions.map(({ label, onPress, pending }) => (
              <Touchable
                key={label}
                onPress={onPress}
                disabled={pending}
                aria-busy={pending}
                style={styles.action}
              >
                <Text variant="calloutStrong" tone={tone}>
                  {label}
                </Text>
              </Touchable>
            ))}
          </View>
        )}
      </Column>
    </Row>
  );
}

const styles = StyleSheet.create({
  banner: {
    alignItems: 'flex-start',
    padding: space.md,
    borderRadius: radius.field,
    borderWidth: 1,
  },
  actions: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    columnGap: space.gutter,
    marginBottom: -space.md,
  },
  action: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    maxWidth: '100%',
    justifyContent: 'center',
  },
});
