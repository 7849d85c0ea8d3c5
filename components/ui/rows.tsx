import { Children, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, Switch, View } from 'react-native';

import { tint, type Tone } from '@/constants/palette';
import { themedStyles, useColors } from '@/constants/theme';
import { space } from '@/constants/tokens';

import { Card } from './card';
import { Icon, type IconName } from './icon';
import { IconBadge } from './icon-badge';
import { Row, Words } from './layout';
import { Text } from './text';
import { Touchable } from './touchable';

type RowProps = { label: string; detail?: string; icon?: IconName; tone?: Tone };

/** A card of rows, with hairlines between them. */
export function RowGroup({ children }: { children: ReactNode }) {
  const styles = useStyles();
  return (
    <Card style={styles.group}>
      {Children.map(Children.toArray(children), (row, index) => (
        <View style={index > 0 && styles.divided}>{row}</View>
      ))}
    </Card>
  );
}

type ListRowProps = Pick<RowProps, 'label' | 'detail'> & { lead: ReactNode; children?: ReactNode };

/** Its children go at its end. */
export function ListRow({ lead, label, detail, children }: ListRowProps) {
  const styles = useStyles();
  return (
    <Row gap="md" wrap style={styles.row}>
      {lead}
      <Words>
        <Text variant="calloutStrong">{label}</Text>
        {detail && (
          <Text variant="small" tone="muted">
            {detail}
          </Text>
        )}
      </Words>
      {children}
    </Row>
  );
}

/** A row that only tells. */
export function InfoRow({ icon, tone, ...row }: RowProps & { children?: ReactNode }) {
  return <ListRow lead={icon && <IconBadge icon={icon} tone={tone} size={36} />} {...row} />;
}

export function LinkRow({ onPress, ...row }: RowProps & { onPress: () => void }) {
  return (
    <Touchable onPress={onPress}>
      <InfoRow {...row}>
        <Icon name="chevron-forward" tone="muted" size={18} />
      </InfoRow>
    </Touchable>
  );
}

type SwitchRowProps = RowProps & {
  value: boolean;
  pending?: boolean;
  onChange: (value: boolean) => void;
};

/** The whole row is the switch, for a thumb and for a screen reader. */
export function SwitchRow({ value, pending, onChange, ...row }: SwitchRowProps) {
  const colors = useColors();
  const styles = useStyles();
  return (
    <Touchable
      role="switch"
      aria-label={row.label}
      accessibilityHint={row.detail}
      aria-checked={value}
      aria-busy={pending}
      disabled={pending}
      onPress={() => onChange(!value)}
    >
      <InfoRow {...row}>
        {pending && <ActivityIndicator color={colors.muted} />}
        <View aria-hidden style={styles.untouchable}>
          <Switch
            value={value}
            thumbColor={colors.knob}
            trackColor={{ true: colors.primary, false: tint(colors.muted, 0.4) }}
          />
        </View>
      </InfoRow>
    </Touchable>
  );
}

const useStyles = themedStyles((colors) => ({
  group: { gap: 0, paddingVertical: 0 },
  divided: { borderTopWidth: StyleSheet.hairlineWidth, borderTopColor: colors.border },
  row: {
    minHeight: 56,
    alignContent: 'center',
    justifyContent: 'flex-end',
    paddingVertical: space.md,
  },
  untouchable: { pointerEvents: 'none' },
}));
