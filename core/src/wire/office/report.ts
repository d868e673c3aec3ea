import * as z from 'zod';
import { changeReport } from '../../import-messages/report';

export { changeReport };

export const formReply = z.object({ report: changeReport });
