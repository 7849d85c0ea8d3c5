import { useNavigation } from '@react-navigation/native';
import { format, getHours } from 'date-fns';

import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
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
  const now = useNow();
  const slots = useSlots();
  const matches = useMatches().data ?? [];
  const active = activeMatches(matches, now);
  const open = slots.data?.filter(({ state }) => state === 'open') ?? [];
  const plans = describePlans(active.length, open.length);

  const newSlot = (
    <Button
      label="New slot"
      icon="add"
      // While there is a meal to plan, its button is the one that stands out.
      variant={active.length > 0 ? 'tinted' : 'filled'}
      onPress={() => navigation.navigate('SlotEditor')}
    />
  );

  return (
    <Screen edges={[]} footer={newSlot}>
      <Heading
        eyebrow={format(now, 'EEEE d MMMM')}
        title={greetingAt(getHours(now))}
        message={plans ? `You have ${plans}.` : 'Meet someone from another team.'}
      />
      <HomeBanners />
      <HomeMatches matches={active} />
      <Loaded from={slots}>{(data) => <Agenda slots={data} matches={matches} now={now} />}</Loaded>
    </Screen>
  );
}
