import * as z from 'zod';
import { isIsoDate } from '../dates';
import type { FieldFault, FieldFaults } from '../refusals';

/** Length in Unicode code points, which is how every limit on text is counted. */
export const countCharacters = (text: string): number => Array.from(text).length;

/** False for a NUL or a lone surrogate, which neither the database nor UTF-8 can hold. */
export const isStorable = (text: string): boolean => !text.includes('\0') && !/[\uD800-\uDFFF]/u.test(text);

/** Options for a zod refinement, so that its issue carries our fault. */
export const faulting = (fault: FieldFault, field?: string) => ({
  params: { fault },
  path: field ? [field] : [],
});

function textFault(text: string, shortest: number, longest: number): FieldFault | null {
  if (!isStorable(text)) return { code: 'unusable-character' };
  const length = countCharacters(text);
  if (length > longest) return { code: 'too-long', limit: longest };
  if (length >= shortest) return null;
  return length === 0 ? { code: 'required' } : { code: 'too-short', limit: shortest };
}

export function limitedText(base: z.ZodString, shortest: number, longest: number) {
  return base
    .superRefine((text, context) => {
      const fault = textFault(text, shortest, longest);
      if (fault) context.addIssue({ code: 'custom', params: { fault } });
    })
    .meta({ minLength: shortest, maxLength: longest });
}

export const requiredText = (longest: number, shortest = 1) =>
  limitedText(z.string().trim(), shortest, longest);

/** Absent, `null` and blank all become `null`. */
export const optionalText = (longest: number) =>
  requiredText(longest, 0)
    .nullish()
    .transform((text) => text || null);

export const isoDate = z
  .string()
  .refine((text) => text !== '', faulting({ code: 'required' }))
  .refine(isIsoDate, faulting({ code: 'not-a-date' }))
  .meta({ format: 'date' });

/** A whole number in a query string. */
export const queryInteger = (least: number, most: number) =>
  z
    .string()
    .regex(/^\d{1,10}$/)
    .transform(Number)
    .pipe(z.int().min(least).max(most));

export type Parsed<Value> = { value: Value; faults?: undefined } | { value?: undefined; faults: FieldFaults };

/** Parses a request, giving the first fault of each field. A fault of the whole is under `body`. */
export function parseFields<Value>(schema: z.ZodType<Value>, input: unknown): Parsed<Value> {
  const result = schema.safeParse(input);
  if (result.success) return { value: result.data };
  const faults: FieldFaults = {};
  for (const issue of result.error.issues) {
    const field = issue.path[0]?.toString();
    const given = field === undefined ? input : (input as Record<string, unknown>)[field];
    const ours = issue.code === 'custom' ? (issue.params?.fault as FieldFault | undefined) : undefined;
    faults[field ?? 'body'] ??= ours ?? { code: (given ?? '') === '' ? 'required' : 'not-valid' };
  }
  return { faults };
}
