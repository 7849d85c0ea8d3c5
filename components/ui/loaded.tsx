import type { ReactNode } from 'react';

import type { Remote } from '@/core/remote';

import { EmptyState } from './empty-state';
import { Skeleton } from './skeleton';

type Props<Data> = { from: Remote<Data>; children: (data: Data) => ReactNode };

/** Shows data from the server once there is any, and until then a skeleton or a way to retry. */
export function Loaded<Data>({ from: { data, hasFailed, retry }, children }: Props<Data>) {
  if (data !== undefined) return children(data);
  if (!hasFailed) return <Skeleton />;
  return (
    <EmptyState
      icon="cloud-offline"
      tone="muted"
      title="Can’t reach Noonish"
      message="Check your connection and try again."
      action={{ label: 'Try again', onPress: retry }}
    />
  );
}
