import { EmptyState } from '@/components/ui/empty-state';
import type { ListedStatus } from '@/core/company/directory';

const NOBODY = {
  found: {
    icon: 'search',
    title: 'Nobody found',
    message: 'Try the start of a name, a team or an email address.',
  },
  lapsed: {
    icon: 'mail-open',
    title: 'Every email is confirmed',
    message: 'Members who may have left the company are listed here.',
  },
  removed: {
    icon: 'people',
    title: 'Nobody has been removed',
    message: 'Members whom you remove are listed here, where you can restore them.',
  },
} as const;

export function NoMembers({ status, isSearching }: { status: ListedStatus; isSearching: boolean }) {
  return <EmptyState {...NOBODY[isSearching || status === 'active' ? 'found' : status]} />;
}
