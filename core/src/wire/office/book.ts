import * as z from 'zod';
import { count } from '../replies/common';
import { flag, leftOut } from './common';

export const bookEntriesRequest = z.object({ dryRun: flag });

export const bookEntriesReply = z.object({
  added: count,
  changed: count,
  unchanged: count,
  tooLarge: count.describe('Not added, because the book would pass its limit'),
  leftOut,
});

export type BookEntriesReply = z.infer<typeof bookEntriesReply>;
