import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';

import { ratingSchema } from '@/core/ratings/ratingSchema';
import { useServices } from '@/domains/app/services';
import { showLastingFailure, showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';

const AS_EDIT = { shouldDirty: true, shouldValidate: true };

export function useRatingForm(matchId: string) {
  const [clientId] = useState(useServices().newId);
  const [isSaved, setSaved] = useState(false);
  const thankFor = (what: string) => () => {
    setSaved(true);
    showSuccess(`Thanks, your ${what} is saved.`);
  };
  const rate = useCall('rateMatch', {
    onDone: thankFor('rating'),
    onRefused({ code, message }) {
      // The earlier rating stands, so there is nothing left to do on this screen.
      setSaved(code === 'already-exists');
      showLastingFailure(message);
    },
  });
  const missed = useCall('reportMissedMeal', { onDone: thankFor('answer') });

  const { control, handleSubmit, setValue, formState } = useForm({
    resolver: zodResolver(ratingSchema),
    mode: 'onChange',
    defaultValues: { stars: 0, meetAgain: false, note: '', aboutId: null },
  });
  const [stars, meetAgain, note, aboutId] = useWatch({
    control,
    name: ['stars', 'meetAgain', 'note', 'aboutId'],
  });

  return {
    clientId,
    control,
    stars,
    setStars: (stars: number) => setValue('stars', stars, AS_EDIT),
    meetAgain,
    setMeetAgain: (meetAgain: boolean) => setValue('meetAgain', meetAgain, AS_EDIT),
    aboutId,
    setAboutId: (aboutId: string | null) => setValue('aboutId', aboutId, AS_EDIT),
    note,
    hasChanges: formState.isDirty && !isSaved,
    isSaving: rate.isPending,
    isSaved,
    isReporting: missed.isPending,
    reportMissed: (absentIds: string[]) => missed.run({ matchId, absentIds }),
    submit: () => void handleSubmit((rating) => rate.run({ ...rating, matchId, clientId }))(),
  };
}

export type RatingForm = ReturnType<typeof useRatingForm>;
