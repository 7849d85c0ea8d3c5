import { View } from 'react-native';

import { Avatar } from '@/components/ui/avatar';
import { Icon } from '@/components/ui/icon';
import { Row } from '@/components/ui/layout';
import { themedStyles } from '@/constants/theme';
import { opacity, radius, space } from '@/constants/tokens';
import type { Person } from '@/core/model/user';

type Props = { people: Person[]; acceptedBy: string[] };

/** A tick on each member who has accepted. The words beside it say the same. */
export function Acceptances({ people, acceptedBy }: Props) {
  const styles = useStyles();
  return (
    <Row aria-hidden>
      {people.map((person) => {
        const hasAccepted = acceptedBy.includes(person.id);
        return (
          <View key={person.id} style={!hasAccepted && styles.awaited}>
            <Avatar person={person} size={28} />
            {hasAccepted && (
              <View style={styles.tick}>
                <Icon name="checkmark-circle" tone="success" size={14} />
              </View>
            )}
          </View>
        );
      })}
    </Row>
  );
}

const useStyles = themedStyles((colors) => ({
  awaited: { opacity: opacity.disabled },
  tick: {
    position: 'absolute',
    right: -space.xs,
    bottom: -space.xs,
    borderRadius: radius.pill,
    backgroundColor: colors.card,
  },
}));
