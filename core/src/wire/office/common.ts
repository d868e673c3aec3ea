import * as z from 'zod';
import { LIMITS } from '../../vocabulary';
import { requiredText } from '../fields';
import { person } from '../replies';

export const givenId = requiredText(LIMITS.code);
export const employeeIds = z.array(givenId).min(1).max(1000);
export const orderNumber = requiredText(200);
export const name = requiredText(LIMITS.longText);
export const flag = z.boolean().default(false);

/** Null also for someone outside the clerk's scope. */
export const personInScope = person.nullable();

/** Those whom an action for many people passed over, as the clerk may not do it for them. */
export const leftOut = z.array(person);

/** What every form that changes records takes. */
export const formRequest = z.object({
  dryRun: flag,
  confirm: requiredText(200)
    .optional()
    .describe("The preview's fingerprint. If the change would now be another, nothing is written"),
});
