import { showSuccess } from '@/domains/feedback/toasts';

/** A desktop browser has no share sheet. */
export async function shareText(message: string): Promise<void> {
  await navigator.clipboard.writeText(message);
  showSuccess('Copied to the clipboard');
}
