import * as z from 'zod';
import { count, id } from '../replies/common';
import { flag, givenId, leftOut } from './common';

export const dryRunRequest = z.object({ dryRun: flag });
export const handoverRequest = dryRunRequest.extend({ fromId: givenId, toId: givenId });
export const movedReply = z.object({ people: count, applications: count, leftOut });
export const handoverReply = movedReply.extend({ id });

export type HandoverRequest = z.output<typeof handoverRequest>;
export type MovedReply = z.infer<typeof movedReply>;
