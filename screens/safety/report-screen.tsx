import { ReasonPicker } from '@/components/safety/reason-picker';
import { Button } from '@/components/ui/button';
import { FormField } from '@/components/ui/form-field';
import { Heading } from '@/components/ui/heading';
import { RowGroup, SwitchRow } from '@/components/ui/rows';
import { Screen } from '@/components/ui/screen';
import { useMatch } from '@/domains/matches/useMatches';
import { useBlockedIds } from '@/domains/safety/useBlockedIds';
import { useReportForm } from '@/domains/safety/useReportForm';
import { LeaveGuard, useLeaveSaved } from '@/navigation/leave-guard';
import type { ScreenProps } from '@/navigation/routes';

export function ReportScreen({ route: { params } }: ScreenProps<'Report'>) {
  const { data: match } = useMatch(params.matchId);
  const name = match?.cards[params.userId]?.displayName ?? 'this member';
  const isBlocked = useBlockedIds().includes(params.userId);
  const form = useReportForm(params, useLeaveSaved());

  return (
    <Screen footer={<Button label="Send report" pending={form.isSending} onPress={form.submit} />}>
      <Heading
        eyebrow={params.messageId ? 'Report a message' : 'Report a member'}
        title="What happened?"
        message={`Only Noonish’s moderators read this, not ${name} and not your company.`}
      />
      <ReasonPicker {...form.reason} />
      <FormField
        control={form.control}
        name="note"
        label="Details"
        placeholder="Anything that helps us understand"
        hint={params.messageId && 'A copy of the message goes with your report.'}
        multiline
      />
      {!isBlocked && (
        <RowGroup>
          <SwitchRow
            icon="ban"
            tone="danger"
            label="Also block them"
            detail="Cancels any upcoming match that you share, and there won’t be another."
            value={form.alsoBlocks}
            onChange={form.setAlsoBlocks}
          />
        </RowGroup>
      )}
      <LeaveGuard hasChanges={form.hasNote} />
    </Screen>
  );
}
