import { useMember } from '@/domains/session/member';
import type { ScreenProps } from '@/navigation/routes';

import { NamedLocationEditor } from './named-location-editor';

export function SavedPlaceEditorScreen({ route }: ScreenProps<'SavedPlaceEditor'>) {
  const place = useMember().savedPlaces.find(({ id }) => id === route.params?.placeId);
  return <NamedLocationEditor savesWith="saveOwnPlace" saved={place} />;
}
