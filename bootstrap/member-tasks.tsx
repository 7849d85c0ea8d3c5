import { useOutboxDelivery } from '@/domains/chat/useOutboxDelivery';
import { useDiagnostics } from '@/domains/diagnostics/useDiagnostics';
import { useSpotRefresh } from '@/domains/location/useSpotRefresh';
import { useNotices } from '@/domains/notices/useNotices';

/** What goes on for a member who has finished set-up, whichever screen is open. */
export function MemberTasks() {
  useSpotRefresh();
  useOutboxDelivery();
  useNotices();
  useDiagnostics();
  return null;
}
