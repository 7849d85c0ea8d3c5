import { SlotDetails } from '@/components/slots/slot-details';
import { Button } from '@/components/ui/button';
import { FieldNote } from '@/components/ui/field-note';
import { KINDS } from '@/components/ui/kinds';
import { Sheet } from '@/components/ui/sheet';
import { useTimeFormat } from '@/components/ui/useTimeFormat';
import { ALREADY_TAKEN } from '@/core/slots/wording';
import { usePostForm, type PostDraft } from '@/domains/slots/usePostForm';

export function TodaySheet({ offer, onClose }: { offer: PostDraft; onClose: () => void }) {
  // Its window may be cut short by the clock, so it is not the member's usual one.
  const form = usePostForm(offer, onClose, { remembers: false });
  const window = useTimeFormat().window(offer);

  return (
    <Sheet title={`${KINDS[offer.kind].label} today, ${window}`} onClose={onClose}>
      <SlotDetails settings={form.settings} />
      {form.clashes.length > 0 && <FieldNote error={ALREADY_TAKEN} />}
      <Button label="Post for today" pending={form.isSaving} onPress={form.save} />
    </Sheet>
  );
}
