import { identity } from 'es-toolkit';
import {
  onSnapshot,
  type DocumentReference,
  type Query,
  type QueryDocumentSnapshot,
  type Unsubscribe,
} from 'firebase/firestore';

export type Snapshot<Data> = {
  data: Data;
  /** False while it comes from the SDK's memory, which after a start offline is simply empty. */
  isCurrent: boolean;
};

/** Data that Firestore keeps up to date. Feeds with one key hold the same data for one account. */
export type Feed<Data> = {
  key: string;
  watch: (
    onData: (snapshot: Snapshot<Data>) => void,
    onError: (error: Error) => void,
  ) => Unsubscribe;
  /** Brings data of an earlier format up to date, be it from the server or from the phone's cache. */
  upgrade: (data: Data) => Data;
};

// Without this, a listener isn't told when the server confirms what it has already seen.
const OPTIONS = { includeMetadataChanges: true };

export function documentFeed<Doc>(
  ref: DocumentReference,
  upgrade: (doc: Doc) => Doc | null = identity,
): Feed<Doc | null> {
  return {
    key: ref.path,
    upgrade: (doc) => doc && upgrade(doc),
    watch: (onData, onError) =>
      onSnapshot(
        ref,
        OPTIONS,
        (snapshot) =>
          onData({
            data: (snapshot.data() ?? null) as Doc | null,
            isCurrent: !snapshot.metadata.fromCache,
          }),
        onError,
      ),
  };
}

type QueryOptions<Doc> = {
  read?: (doc: QueryDocumentSnapshot) => Doc;
  isKnown?: (doc: Doc) => boolean;
  upgrade?: (doc: Doc) => Doc;
};

export function queryFeed<Doc>(
  key: string,
  query: Query,
  {
    read = (doc) => doc.data() as Doc,
    isKnown = () => true,
    upgrade = identity,
  }: QueryOptions<Doc> = {},
): Feed<Doc[]> {
  return {
    key,
    upgrade: (docs) => docs.filter(isKnown).map(upgrade),
    watch: (onData, onError) =>
      onSnapshot(
        query,
        OPTIONS,
        ({ docs, metadata }) => onData({ data: docs.map(read), isCurrent: !metadata.fromCache }),
        onError,
      ),
  };
}
