import { z } from 'zod';

import { lineSchema } from '@/core/text/characters';
import { nameKey } from '@/core/text/tidy';

const MIN_ROLES = 2;
export const MAX_ROLES = 4;

const HOW_MANY = `A ladder takes ${MIN_ROLES} to ${MAX_ROLES} roles.`;

export const roleSchema = lineSchema(24).refine((role) => nameKey(role) !== '', 'Enter a role.');

export const rolesSchema = z.array(roleSchema).min(MIN_ROLES, HOW_MANY).max(MAX_ROLES, HOW_MANY);
