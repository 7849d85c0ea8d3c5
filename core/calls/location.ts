import { z } from 'zod';

import { positionSchema } from '@/core/geo/position';
import { savedPlaceNameSchema } from '@/core/location/savedPlaces';
import { idSchema, pickedIdSchema } from '@/core/model/id';

import { takes } from './contract';

export const locationCalls = {
  /** Pins the location or lets it follow the phone. Sending the stored position confirms it. */
  setSpot: takes(
    positionSchema.extend({
      source: z.enum(['gps', 'manual']),
      /** The phone sent this by itself, so it gives way to a pin. */
      isRefresh: z.boolean().default(false),
      /** The member could only pick a town, and is offered to set the exact place later. */
      isRough: z.boolean().default(false),
    }),
  ).returns(),
  saveOwnPlace: takes(
    positionSchema.extend({ id: pickedIdSchema, name: savedPlaceNameSchema }),
  ).returns(),
  deleteOwnPlace: takes(z.object({ placeId: idSchema })).returns(),
};
