import { use } from 'react';

import { mapPalettes, type MapPalette } from '@/constants/mapPalette';
import { SchemeContext } from '@/constants/theme';

export function useMapPalette(): MapPalette {
  return mapPalettes[use(SchemeContext)];
}
