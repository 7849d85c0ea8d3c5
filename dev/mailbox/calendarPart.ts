import { invariant } from 'es-toolkit';
import { simpleParser, type StructuredHeader } from 'mailparser';

/** The invitation in a mail's source, with the method that its MIME type names. */
export async function calendarPartIn(raw: string) {
  const { attachments } = await simpleParser(raw);
  const part = attachments.find(({ contentType }) => contentType === 'text/calendar');
  invariant(part, 'The mail has no invitation.');
  const { params } = part.headers.get('content-type') as StructuredHeader;
  return { method: params.method, content: part.content.toString() };
}
