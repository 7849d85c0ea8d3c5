import { useCallback } from 'react';

import { jpegUri } from '@/core/profile/photo';
import { useServices } from '@/domains/app/services';
import { loadPhoto } from '@/services/repositories/users';

export function usePhotoLoader() {
  const { firebase } = useServices();
  return useCallback(
    async (photoUrl: string) => {
      const photo = await loadPhoto(firebase, photoUrl);
      return photo ? jpegUri(photo.jpegBase64) : null;
    },
    [firebase],
  );
}
