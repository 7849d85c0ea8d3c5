import { useNavigation } from '@react-navigation/native';
import { format, getHours } from 'date-fns';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { Button } from '@/components/ui/button';
import { Heading } from '@/components/ui/heading';
import { KINDS } from '@/components/ui/kinds';
import { Row } from '@/components/ui/layout';
import { Loaded } from '@/components/ui/loaded';
import { Screen } from '@/components/ui/screen';
import { space } from '@/constants/tokens';
import { activeMatches } from '@/core/home/agenda';
import { greetingAt } from '@/core/home/wording';
import { describePlans } from '@/core/slots/wording';
import { useNow } from '@/domains/app/useNow';
import { useMatches } from '@/domains/matches/useMatches';
import { useMatchesToRate } from '@/domains/ratings/useMatchesToRate';
import type { PostDraft } from '@/domains/slots/usePostForm';
import { useSlots } from '@/domains/slots/useSlots';
import { useTodayOffer } from '@/domains/slots/useTodayOffer';
import { InviteCard } from '@/screens/company/invite-card';
import { RatingPrompt } from '@/screens/ratings/rating-prompt';

import { Agenda } from './agenda';
import { HomeBanners } from './home-banners';
import { HomeSheets } from './home-sheets';
import { PostOutcome } from './post-outcome';

export function HomeScreen() {
  const navigation = useNavigation();
  const now = useNow();
  const slots = useSlots();
  const [toRate] = useMatchesToRate();
  const offer = useTodayOffer();
  const [openOffer, setOpenOffer] = useState<PostDraft>();
  const matches = useMatches().data ?? [];
  const active = activeMatches(matches, now);
  const open = slots.data?.filter(({ state }) => state === 'open') ?? [];
  const plans = describePlans(active.length, open.length);

  const footer = (
    <Row wrap>
      {offer && (
        <Button
          label={`${KINDS[offer.kind].label} today`}
          variant="outline"
          onPress={() => setOpenOffer(offer)}
          style={styles.action}
        />
      )}
      <Button
        label="New slot"
        icon="add"
        // While there is a meal to plan, its button is the filled one.
        variant={active.length > 0 ? 'tinted' : 'filled'}
        onPress={() => navigation.navigate('SlotEditor')}
        style={styles.action}
      />
    </Row>
  );

  return (
    <Screen edges={[]} footer={footer}>
      <Heading
        eyebrow={format(now, 'EEEE d MMMM')}
        title={greetingAt(getHours(now))}
        message={plans ? `You have ${plans}.` : 'Meet someone from another team.'}
      />
      <PostOutcome />
      <HomeBanners />
      {toRate && <RatingPrompt match={toRate} />}
      <Loaded from={slots}>{(data) => <Agenda slots={data} matches={matches} now={now} />}</Loaded>
      <InviteCard />
      <HomeSheets offer={openOffer} onCloseOffer={() => setOpenOffer(undefined)} />
    </Screen>
  );
}

const styles = StyleSheet.create({ action: { flexGrow: 1, paddingHorizontal: space.md } });
