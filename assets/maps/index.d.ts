import type { Region } from '@/core/map/region';

export const regions: Region[];
