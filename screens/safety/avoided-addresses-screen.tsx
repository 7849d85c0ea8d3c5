import { useState } from 'react';

import { Button } from '@/components/ui/button';
import { Field } from '@/components/ui/field';
import { Heading } from '@/components/ui/heading';
import { IconButton } from '@/components/ui/icon-button';
import { Column } from '@/components/ui/layout';
import { InfoRow, RowGroup } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { Section } from '@/components/ui/section';
import { MAX_AVOIDED_ADDRESSES } from '@/core/safety/avoided';
import { useCall } from '@/domains/feedback/useCall';
import { useMember } from '@/domains/session/member';
import { LeaveGuard } from '@/navigation/leave-guard';

function AvoidedRow({ email }: { email: string }) {
  const { run, isPending } = useCall('avoidAddress');
  return (
    <InfoRow label={email}>
      <IconButton
        icon="trash-outline"
        label={`Remove ${email}`}
        variant="outline"
        pending={isPending}
        onPress={() => run({ email, isAvoided: false })}
      />
    </InfoRow>
  );
}

export function AvoidedAddressesScreen() {
  const { avoidedAddresses } = useMember();
  const [email, setEmail] = useState('');
  const [error, setError] = useState<string>();
  const adding = useCall('avoidAddress', {
    onDone: () => setEmail(''),
    onRefused: ({ message }) => setError(message),
  });
  const add = () => adding.run({ email, isAvoided: true });

  return (
    <Screen>
      <Heading
        eyebrow="Only you see this"
        title="People to skip"
        message="You’re never matched with anyone on this list, and they aren’t told. Matches that you already have stay."
      />
      <Column gap="sm">
        <Field
          label="Their work email"
          placeholder="name@company.com"
          value={email}
          onChangeText={(typed) => {
            setEmail(typed);
            setError(undefined);
          }}
          onSubmitEditing={add}
          error={error}
          inputMode="email"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="done"
        />
        <Button
          label="Add to the list"
          disabled={email.trim() === ''}
          pending={adding.isPending}
          onPress={add}
        />
      </Column>
      {avoidedAddresses.length > 0 && (
        <Section title="Your list" aside={`${avoidedAddresses.length} of ${MAX_AVOIDED_ADDRESSES}`}>
          <RowGroup>
            {avoidedAddresses.map((address) => (
              <AvoidedRow key={address} email={address} />
            ))}
          </RowGroup>
        </Section>
      )}
      <LeaveGuard hasChanges={email.trim() !== ''} />
    </Screen>
  );
}
