import type { World } from '@/core/map/world';

export const world: World;
