import { useNavigation } from '@react-navigation/native';
import { format, getHours } from 'date-fns';
import { View } from 'react-native';

import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Column } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { themedStyles } from '@/constants/theme';
import { radius, space } from '@/constants/tokens';
import { activeMatches } from '@/core/home/agenda';
import { greetingAt } from '@/core/home/wording';
import { describePlans } from '@/core/slots/wording';
import { useNow } from '@/domains/app/useNow';
import { useMatches } from '@/domains/matches/useMatches';
import { useSlots } from '@/domains/slots/useSlots';

import { Agenda } from './agenda';
import { HomeBanners } from './home-banners';
import { HomeMatches } from './home-matches';

export function HomeScreen() {
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const slots = useSlots();
  const matches = useMatches().data ?? [];
  const active = activeMatches(matches, now);
  const open = slots.data?.filter(({ state }) => state === 'open') ?? [];
  const plans = describePlans(active.length, open.length);

  return (
    <Column fill>
      <Screen edges={[]}>
        <Heading
          eyebrow={format(now, 'EEEE d MMMM')}
          title={greetingAt(getHours(now))}
          message={plans ? `You have ${plans}.` : 'Meet someone from another team.'}
        />
        <HomeBanners />
        <HomeMatches matches={active} />
        <Loaded from={slots}>
          {(data) => <Agenda slots={data} matches={matches} now={now} />}
        </Loaded>
        <View style={styles.roomForButton} />
      </Screen>
      <Button
        label="New slot"
        icon="add"
        onPress={() => navigation.navigate('SlotEditor')}
        style={styles.floating}
      />
    </Column>
  );
}

const useStyles = themedStyles((colors) => ({
  roomForButton: { height: space.huge },
  floating: {
    position: 'absolute',
    right: space.gutter,
    bottom: space.lg,
    borderRadius: radius.pill,
    boxShadow: `0 4px 16px -4px ${colors.scrim}`,
  },
}));
