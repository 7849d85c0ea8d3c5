// The app opens with only what is recent, so that its reads don't grow with a member's history.

import { DAY } from '@/core/time/durations';

/** For how long after a meal Home asks for a rating. */
export const RATING_PROMPT_MS = 7 * DAY;

/** For how long a message counts as unread. It is longer than any wait for a meal. */
export const UNREAD_MS = 15 * DAY;
