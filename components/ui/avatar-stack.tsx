import { View } from 'react-native';

import { themedStyles } from '@/constants/theme';
import { radius } from '@/constants/tokens';
import type { Person } from '@/core/model/user';

import { Avatar } from './avatar';

type Props = { people: Person[]; size?: number };

export function AvatarStack({ people, size = 40 }: Props) {
  const styles = useStyles();
  return (
    <View style={styles.stack}>
      {people.map((person, index) => (
        <View key={person.id} style={[styles.ring, index > 0 && { marginLeft: -size / 4 }]}>
          <Avatar person={person} size={size} />
        </View>
      ))}
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stack: { flexDirection: 'row' },
  ring: { padding: 2, borderRadius: radius.pill, backgroundColor: colors.card },
}));
