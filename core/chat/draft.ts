import { MAX_MESSAGE_LENGTH } from '@/core/model/message';
import { lineSchema } from '@/core/text/characters';

export const cancellationNoteSchema = lineSchema(200);

const VISIBLE_CHARACTER = /[^\s\p{Cc}\p{Cf}]/u;

/** What a draft would send. A blank one has no body, and one that is too long says so. */
export function readDraft(draft: string): { body?: string; error?: string } {
  const body = draft.trim();
  if (body.length > MAX_MESSAGE_LENGTH) {
    return { error: `Too long to send: ${body.length} of ${MAX_MESSAGE_LENGTH} characters.` };
  }
  return VISIBLE_CHARACTER.test(body) ? { body } : {};
}
