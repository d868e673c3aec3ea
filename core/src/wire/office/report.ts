import * as z from 'zod';
import type { ImportReport } from '../../import-messages/report';

/** A preview, or what was saved. */
export const changeReport = z.custom<ImportReport>((reply) => 'faultCount' in Object(reply));

export const formReply = z.object({ report: changeReport });
