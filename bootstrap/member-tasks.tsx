import { useOutboxDelivery } from '@/domains/chat/useOutboxDelivery';
import { useDiagnostics } from '@/domains/diagnostics/useDiagnostics';
import { useLocationRefresh } from '@/domains/location/useLocationRefresh';
import { useNotices } from '@/domains/notices/useNotices';

/** What goes on for a member who has finished set-up, whichever screen is open. */
export function MemberTasks() {
  useLocationRefresh();
  useOutboxDelivery();
  useNotices();
  useDiagnostics();
  return null;
}
