import { z } from 'zod';

import { positionSchema } from '@/core/geo/position';
import { GROUP_SIZES, kindSchema, RADIUS_M, targetSchema } from '@/core/model/slot';
import { parseJson } from '@/scripts/readJsonFile';

const id = z.string().min(1);
const time = z.iso.time({ precision: -1, error: 'Expected a time as HH:mm' });

const userSchema = positionSchema.extend({
  id,
  companyId: id,
  team: z.string(),
  tags: z.array(z.string()).default([]),
});

const slotSchema = z
  .object({
    id,
    userId: id,
    kind: kindSchema,
    date: z.iso.date('Expected a date as YYYY-MM-DD'),
    startTime: time,
    endTime: time,
    groupSize: z.literal(GROUP_SIZES),
    radiusM: z.number().min(RADIUS_M.min).max(RADIUS_M.max),
    target: targetSchema,
    waitsForNew: z.boolean().default(false),
  })
  .refine(({ startTime, endTime }) => startTime < endTime, 'The slot must end after it starts');

export function requireUniqueIds(items: { id: string }[], context: z.RefinementCtx) {
  const seen = new Set<string>();
  for (const [index, item] of items.entries()) {
    if (seen.has(item.id)) {
      context.addIssue({ code: 'custom', path: [index, 'id'], message: 'This id is used twice' });
    }
    seen.add(item.id);
  }
}

const poolFileSchema = z
  .object({
    users: z.array(userSchema).superRefine(requireUniqueIds),
    /** Oldest first. */
    slots: z.array(slotSchema).superRefine(requireUniqueIds),
    blocks: z.array(z.object({ blockerId: id, blockedId: id })),
    recentlyMet: z.array(z.tuple([id, id])),
  })
  .superRefine(({ users, slots }, context) => {
    const userIds = new Set(users.map((user) => user.id));
    for (const [index, { userId }] of slots.entries()) {
      if (userIds.has(userId)) continue;
      const path = ['slots', index, 'userId'];
      context.addIssue({ code: 'custom', path, message: 'No user has this id' });
    }
  });

export type PoolFile = z.output<typeof poolFileSchema>;

export function parsePoolFile(text: string): PoolFile {
  return parseJson(poolFileSchema, text);
}
