import { useNavigation } from '@react-navigation/native';

import { Button } from '@/components/ui/button';
import { Text } from '@/components/ui/text';
import { settingsWithoutLeavers } from '@/core/matches/regroup';
import type { Match } from '@/core/model/match';
import { useIsOnline } from '@/domains/app/connection';
import { useCall } from '@/domains/feedback/useCall';
import { useSlots } from '@/domains/slots/useSlots';

/** What has become of the member's slot after a cancellation, and the way on with a smaller group. */
export function GoAhead({ match }: { match: Match }) {
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const edit = useCall('editSlot');
  const slot = useSlots().data?.find(({ id }) => match.slotIds.includes(id));
  const { matchId } = slot ?? {};

  if (slot?.state === 'matched' && matchId && matchId !== match.id) {
    return (
      <Button
        label="Open your new match"
        onPress={() => navigation.navigate('Chat', { matchId })}
      />
    );
  }
  if (slot?.state !== 'open') return null;

  const settings = settingsWithoutLeavers(match, slot);
  return (
    <>
      {settings && (
        <Button
          label="Go ahead without them"
          disabled={!isOnline}
          pending={edit.isPending}
          onPress={() => edit.run({ slotId: slot.id, scope: 'date', settings })}
        />
      )}
      <Text variant="small" tone="muted" centered>
        {settings
          ? `This changes your slot to ${settings.groupSize} people. If you are matched with each other again, you keep what you agreed.`
          : `Your slot is looking for a ${slot.kind} for ${slot.groupSize}.`}
      </Text>
    </>
  );
}
