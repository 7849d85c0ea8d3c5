import { useState } from 'react';

import { AboutPicker } from '@/components/ratings/about-picker';
import { StarPicker } from '@/components/ratings/star-picker';
import { AvatarStack } from '@/components/ui/avatar-stack';
import { Button } from '@/components/ui/button';
import { Card } from '@/components/ui/card';
import { FormField } from '@/components/ui/form-field';
import { Heading } from '@/components/ui/heading';
import { Column, Row } from '@/components/ui/layout';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Text } from '@/components/ui/text';
import { partnerNames } from '@/core/chat/wording';
import { partnersOf, type Match } from '@/core/model/match';
import { MAX_NOTE_LENGTH, noteLength } from '@/core/ratings/ratingSchema';
import { isLow } from '@/core/ratings/rules';
import { formatDay } from '@/core/time/format';
import { useNow } from '@/domains/app/useNow';
import type { RatingForm } from '@/domains/ratings/useRatingForm';
import { useAccount } from '@/domains/session/account';
import { LeaveGuard } from '@/navigation/leave-guard';

import { MissedMealSheet } from './missed-meal-sheet';

export function RatingEditor({ match, form }: { match: Match; form: RatingForm }) {
  const { userId } = useAccount();
  const partners = partnersOf(match, userId);
  const day = formatDay(match.date, useNow());
  const typed = noteLength(form.note);
  const [isMissed, setMissed] = useState(false);

  return (
    <Screen
      footer={
        <>
          <Button
            label="Send rating"
            disabled={form.stars === 0}
            pending={form.isSaving}
            onPress={form.submit}
          />
          <Button label="We didn’t meet" variant="plain" compact onPress={() => setMissed(true)} />
        </>
      }
    >
      <Heading
        eyebrow={day}
        title={`How was ${match.kind}?`}
        message="Nobody you met sees your rating."
      />
      <Card hero>
        <Row gap="md">
          <AvatarStack people={partners} />
          <Column fill>
            <Text variant="label">{partnerNames(match, userId)}</Text>
            {match.venueName && (
              <Text variant="small" tone="muted">
                {match.venueName}
              </Text>
            )}
          </Column>
        </Row>
        <StarPicker stars={form.stars} onChange={form.setStars} />
      </Card>
      {isLow(form.stars) && partners.length > 1 && (
        <AboutPicker partners={partners} aboutId={form.aboutId} onChange={form.setAboutId} />
      )}
      <RowGroup>
        <SwitchRow
          icon="repeat"
          label="Would meet again"
          value={form.meetAgain}
          onChange={form.setMeetAgain}
        />
      </RowGroup>
      <Column gap="sm">
        <FormField
          control={form.control}
          name="note"
          label="Note (optional)"
          placeholder="Anything we should know?"
          multiline
        />
        <Row>
          <Column fill>
            <Text variant="small" tone="muted">
              Only Noonish reads it.
            </Text>
          </Column>
          <Text variant="smallStrong" tone={typed > MAX_NOTE_LENGTH ? 'danger' : 'muted'}>
            {typed} of {MAX_NOTE_LENGTH}
          </Text>
        </Row>
      </Column>
      {isMissed && !form.isSaved && (
        <MissedMealSheet match={match} form={form} onClose={() => setMissed(false)} />
      )}
      <LeaveGuard hasChanges={form.hasChanges} />
    </Screen>
  );
}
