import { EmptyState } from '@/components/ui/empty-state';

/** Without a search only the list of removed members can be empty, as the admin is in the other. */
export function NoMembers({ isSearching }: { isSearching: boolean }) {
  return isSearching ? (
    <EmptyState
      icon="search"
      title="Nobody found"
      message="Try the start of a name, a team or an email address."
    />
  ) : (
    <EmptyState
      icon="people"
      title="Nobody has been removed"
      message="Members whom you remove are listed here, where you can restore them."
    />
  );
}
