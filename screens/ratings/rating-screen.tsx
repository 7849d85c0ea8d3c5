import { useEffect } from 'react';

import { EmptyState } from '@/components/ui/empty-state';
import { LoadedScreen } from '@/components/ui/loaded-screen';
import { Screen } from '@/components/ui/screen';
import type { Match } from '@/core/model/match';
import { whyNotRatable } from '@/core/ratings/rules';
import { countOf } from '@/core/text/countOf';
import { useNow } from '@/domains/app/useNow';
import { useMatch } from '@/domains/matches/useMatches';
import { useMissedMeals } from '@/domains/ratings/useMissedMeals';
import { useOwnRating } from '@/domains/ratings/useOwnRating';
import { useRater } from '@/domains/ratings/useRater';
import { useRatingForm } from '@/domains/ratings/useRatingForm';
import type { ScreenProps } from '@/navigation/routes';

import { RatingEditor } from './rating-editor';

export function RatingScreen({ navigation, route }: ScreenProps<'Rating'>) {
  const { matchId } = route.params;
  const form = useRatingForm(matchId);
  const rating = useOwnRating(matchId).data;
  const isMissed = useMissedMeals()?.some((missed) => missed.matchId === matchId);
  const rater = useRater();
  const now = useNow();

  // In an effect, so that the form's leave guard is off by then.
  useEffect(() => {
    if (form.isSaved && navigation.isFocused()) navigation.popTo('Tabs', { screen: 'Home' });
  }, [form.isSaved, navigation]);

  function closedWith(title: string, message: string) {
    const action = { label: 'Go back', onPress: () => navigation.goBack() };
    return (
      <Screen>
        <EmptyState icon="star" title={title} message={message} action={action} />
      </Screen>
    );
  }

  function contentFor(match: Match) {
    if (rating && rating.clientId !== form.clientId) {
      return closedWith(
        'Already rated',
        `You gave this ${match.kind} ${countOf(rating.stars, 'star')}.`,
      );
    }
    if (isMissed && !form.isReporting && !form.isSaved) {
      return closedWith('Already answered', 'You said that you didn’t meet.');
    }
    const obstacle = whyNotRatable(match, rater, now);
    return obstacle ? (
      closedWith('Not open for rating', obstacle)
    ) : (
      <RatingEditor match={match} form={form} />
    );
  }

  return <LoadedScreen from={useMatch(matchId)}>{contentFor}</LoadedScreen>;
}
