import * as z from 'zod';
import { faulting } from '../fields';
import { count, text, timestamp } from '../replies/common';
import { employeeIds, name, flag, leftOut } from './common';

export const codesRequest = z
  .object({
    employeeIds: employeeIds.optional(),
    new: flag,
    office: name.optional().describe('With `new`: this office alone'),
    unused: flag.describe('With `new`: also those who hold a code but have never signed in'),
    limit: z.int().min(1).optional().describe('With `new`: at most this many, by office and code'),
    dryRun: flag,
  })
  .refine(
    (request) => request.new !== Boolean(request.employeeIds),
    faulting({ code: 'not-valid' }, 'employeeIds'),
  );

export const slip = z.object({
  employeeCode: text,
  name: text,
  office: text,
  oneTimeCode: text,
  expiresAt: timestamp,
});
export const codesReply = z.object({ items: z.array(slip), remaining: count, leftOut });

export type CodesRequest = z.output<typeof codesRequest>;
export type Slip = z.infer<typeof slip>;
export type CodesReply = z.infer<typeof codesReply>;
