import { UTCDateMini } from '@date-fns/utc/date/mini';
import { format } from 'date-fns/format';
import type { Locale } from 'date-fns/locale';
import { type DateRange, type IsoDate, yearOf } from './dates';
import { type Say, sayInEnglish } from './english';
import { type FieldFault, type Refusal, REFUSAL_STATUS } from './refusals';

/** A language's sentences, and its way with dates, which is English unless given. */
export interface Language {
  say: Say;
  locale?: Locale;
}

export const inEnglish: Language = { say: sayInEnglish };

export const formatDateAs = (date: IsoDate, pattern: string, locale?: Locale): string =>
  format(new UTCDateMini(date), pattern, { locale });

/** `18 Mar` */
export const formatDayAndMonth = (date: IsoDate, locale?: Locale) => formatDateAs(date, 'd MMM', locale);

/** `18 Mar 2027` */
export const formatDate = (date: IsoDate, locale?: Locale) => formatDateAs(date, 'd MMM y', locale);

/** `18–22 Mar 2027`, naming the month and the year twice only when they differ. */
export function formatRange({ fromDate, toDate }: DateRange, locale?: Locale): string {
  const end = formatDate(toDate, locale);
  if (fromDate === toDate) return end;
  if (fromDate.slice(0, 7) === toDate.slice(0, 7)) return `${formatDateAs(fromDate, 'd', locale)}–${end}`;
  const formatStart = yearOf(fromDate) === yearOf(toDate) ? formatDayAndMonth : formatDate;
  return `${formatStart(fromDate, locale)} – ${end}`;
}

const OUTSIDE_SERVICE = { 'too-early': 'before-service', 'too-late': 'after-service' } as const;

export function describeFault(fault: FieldFault, { say, locale }: Language): string {
  if (!('date' in fault)) return say(fault.code, { ...fault });
  const key = fault.service ? OUTSIDE_SERVICE[fault.code] : fault.code;
  return say(key, { date: formatDate(fault.date, locale) });
}

export function describeRefusal(refusal: Refusal, language: Language): string {
  const { say, locale } = language;
  switch (refusal.code) {
    case 'invalid': {
      const sentences = Object.values(refusal.faults).map((fault) => describeFault(fault, language));
      return [...new Set(sentences)].join(' ');
    }
    case 'overlap': {
      const { conflict } = refusal;
      return say('overlap', {
        status: say(conflict.status),
        kind: say(conflict.kind),
        label: conflict.label,
        dates: formatRange(conflict, locale),
      });
    }
    case 'bad-credentials':
      return say(refusal.expired ? 'code-expired' : refusal.code);
    case 'insufficient-balance':
      return say(refusal.code, { count: refusal.available });
    case 'exceeds-maximum':
      return say(refusal.code, { count: refusal.maximum });
    case 'slow-down':
      return say(refusal.code, { count: refusal.retryAfterSeconds });
    default:
      return say(refusal.code, { ...refusal });
  }
}

/** A refusal as an RFC 9457 problem document. `fields` has the English for each of `faults`. */
export type Problem = Refusal & { status: number; detail: string; fields?: Record<string, string> };

export function toProblem(refusal: Refusal): Problem {
  const problem: Problem = {
    status: REFUSAL_STATUS[refusal.code],
    detail: describeRefusal(refusal, inEnglish),
    ...refusal,
  };
  if (refusal.code === 'invalid') {
    problem.fields = Object.fromEntries(
      Object.entries(refusal.faults).map(([field, fault]) => [field, describeFault(fault, inEnglish)]),
    );
  }
  return problem;
}
