import type { ReactNode } from 'react';

import { Avatar } from '@/components/ui/avatar';
import { ListRow } from '@/components/ui/rows';
import type { Person } from '@/core/model/user';

type Props = { person: Person; detail: string; children?: ReactNode };

export function PersonRow({ person, ...row }: Props) {
  return <ListRow lead={<Avatar person={person} />} label={person.displayName} {...row} />;
}
