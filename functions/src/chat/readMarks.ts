import type { ReadMark } from '@/core/model/message';
import { collection } from '@/functions/src/platform/collections';

export const readMarksIn = collection<ReadMark>('readMarks');
