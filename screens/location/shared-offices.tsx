import { useState } from 'react';

import { Banner } from '@/components/ui/banner';
import { Dialog } from '@/components/ui/dialog';
import { FormField } from '@/components/ui/form-field';
import { IconButton } from '@/components/ui/icon-button';
import { InfoRow, LinkRow, RowGroup } from '@/components/ui/rows';
import { Section } from '@/components/ui/section';
import { whyNotOffer } from '@/core/company/officeOffers';
import type { Office } from '@/core/model/company';
import { useOfferedOffices, useOfferForm } from '@/domains/company/useOfficeOffers';
import { showSuccess } from '@/domains/feedback/toasts';
import { useCall } from '@/domains/feedback/useCall';
import { useOwnLocation } from '@/domains/location/useOwnLocation';

function OfferDialog({ onOffered, onClose }: { onOffered: () => void; onClose: () => void }) {
  const form = useOfferForm(onOffered);
  return (
    <Dialog
      title="Share this location?"
      message="Everyone in your company will see this exact place and its name, but not who shared it."
      confirm={{ label: 'Share as an office', onPress: form.submit, pending: form.isSaving }}
      closeLabel="Keep it private"
      onClose={onClose}
    >
      <Banner tone="lunch" icon="home" message="Never share your home. Share only a workplace." />
      <FormField control={form.control} name="name" label="Office name" placeholder="Head office" />
    </Dialog>
  );
}

function OfferedRow({ office }: { office: Office }) {
  const [isAsking, setAsking] = useState(false);
  const withdrawal = useCall('withdrawOffice');

  return (
    <InfoRow icon="people" tone="sky" label={office.name} detail="Shared without your name">
      <IconButton
        icon="trash-outline"
        label={`Remove ${office.name}`}
        variant="outline"
        onPress={() => setAsking(true)}
      />
      {isAsking && (
        <Dialog
          title={`Remove ${office.name}?`}
          message="Nobody can pick it any more. Colleagues who picked it keep their location."
          confirm={{
            label: 'Remove office',
            onPress: () => withdrawal.run({ officeId: office.id }),
            pending: withdrawal.isPending,
          }}
          destructive
          closeLabel="Keep it"
          onClose={() => setAsking(false)}
        />
      )}
    </InfoRow>
  );
}

/** The offices that the member has offered to their company, and the way to offer their pin. */
export function SharedOffices({ offices }: { offices: Office[] }) {
  const { offered, hasFailed, reload } = useOfferedOffices();
  const [isOffering, setOffering] = useState(false);
  const canOffer = whyNotOffer(useOwnLocation(), offices, offered.length) === null;

  function finish() {
    setOffering(false);
    reload();
    showSuccess('Office shared');
  }

  return (
    <>
      {(canOffer || offered.length > 0) && (
        <Section title="Help your colleagues">
          <RowGroup>
            {offered.map((office) => (
              <OfferedRow key={office.id} office={office} />
            ))}
            {canOffer && (
              <LinkRow
                icon="share-social"
                tone="sky"
                label="Share this location as an office"
                detail="New colleagues can pick it in one tap."
                onPress={() => setOffering(true)}
              />
            )}
          </RowGroup>
        </Section>
      )}
      {hasFailed && offices.length > 0 && (
        <Banner
          tone="muted"
          message="Couldn’t check which offices you have shared."
          actions={[{ label: 'Try again', onPress: reload }]}
        />
      )}
      {isOffering && <OfferDialog onOffered={finish} onClose={() => setOffering(false)} />}
    </>
  );
}
