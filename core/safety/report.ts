import { z } from 'zod';

import { lineSchema } from '@/core/text/characters';

export const reportReasonSchema = z.enum(
  ['noShow', 'harassment', 'inappropriate', 'spam', 'impersonation', 'other'],
  'Choose what happened.',
);

export type ReportReason = z.infer<typeof reportReasonSchema>;

export const REASON_LABELS: Record<ReportReason, string> = {
  noShow: 'Didn’t come',
  harassment: 'Harassment or threats',
  inappropriate: 'Inappropriate words or photo',
  spam: 'Selling or recruiting',
  impersonation: 'Pretending to be someone else',
  other: 'Something else',
};

export const complaintSchema = z
  .object({ reason: reportReasonSchema, note: lineSchema(1000) })
  .refine(({ reason, note }) => reason !== 'other' || note !== '', {
    path: ['note'],
    error: 'Say in a few words what happened.',
  });

export type Complaint = z.infer<typeof complaintSchema>;
