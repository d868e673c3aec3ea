import { type DateRange, type IsoDate, yearOf } from './dates';
import { type Say, sayInEnglish } from './english';
import { type FieldFault, type Refusal, REFUSAL_STATUS } from './refusals';

const dayOf = (date: IsoDate) => Number(date.slice(8));

/** `18 Mar` */
export function formatDayAndMonth(date: IsoDate, say: Say): string {
  return `${dayOf(date)} ${say('months').split(',')[Number(date.slice(5, 7)) - 1]}`;
}

/** `18 Mar 2027` */
export const formatDate = (date: IsoDate, say: Say): string =>
  `${formatDayAndMonth(date, say)} ${yearOf(date)}`;

/** `18–22 Mar 2027`, naming the month and the year twice only when they differ. */
export function formatRange({ fromDate, toDate }: DateRange, say: Say): string {
  const end = formatDate(toDate, say);
  if (fromDate === toDate) return end;
  if (fromDate.slice(0, 7) === toDate.slice(0, 7)) return `${dayOf(fromDate)}–${end}`;
  const formatStart = yearOf(fromDate) === yearOf(toDate) ? formatDayAndMonth : formatDate;
  return `${formatStart(fromDate, say)} – ${end}`;
}

export function describeFault(fault: FieldFault, say: Say): string {
  return say(fault.code, 'date' in fault ? { date: formatDate(fault.date, say) } : { ...fault });
}

export function describeRefusal(refusal: Refusal, say: Say): string {
  if (refusal.code === 'invalid') {
    const sentences = Object.values(refusal.faults).map((fault) => describeFault(fault, say));
    return [...new Set(sentences)].join(' ');
  }
  if (refusal.code === 'overlap') {
    const { conflict } = refusal;
    return say('overlap', {
      status: say(conflict.status),
      kind: say(conflict.kind),
      label: conflict.label,
      dates: formatRange(conflict, say),
    });
  }
  return say(refusal.code, { ...refusal });
}

/** A refusal as an RFC 9457 problem document. `fields` has the English for each of `faults`. */
export type Problem = Refusal & { status: number; detail: string; fields?: Record<string, string> };

export function toProblem(refusal: Refusal): Problem {
  const problem: Problem = {
    status: REFUSAL_STATUS[refusal.code],
    detail: describeRefusal(refusal, sayInEnglish),
    ...refusal,
  };
  if (refusal.code === 'invalid') {
    problem.fields = Object.fromEntries(
      Object.entries(refusal.faults).map(([field, fault]) => [field, describeFault(fault, sayInEnglish)]),
    );
  }
  return problem;
}
