import * as core from '@employee-records/core';
import type { Locale } from 'date-fns/locale';
import { hi } from 'date-fns/locale/hi';
import { t } from 'i18next';
import { say } from '.';
import { currentLanguage, inLanguage } from './language';

/** Hindi's shortened months, such as अग, are hard to read, so it always has them whole. */
const hindi: Locale = {
  ...hi,
  localize: { ...hi.localize, month: (month) => hi.localize.month(month, { width: 'wide' }) },
};

/** For date-fns, whose own default is English. */
export const dateLocale = (): Locale | undefined => (currentLanguage() === 'hi' ? hindi : undefined);

const language = (): core.Language => ({ say, locale: dateLocale() });

export const dateText = (date: core.IsoDate) => core.formatDate(date, dateLocale());
export const rangeText = (range: core.DateRange) => core.formatRange(range, dateLocale());
export const monthText = (date: core.IsoDate) => core.formatDateAs(date, 'MMMM y', dateLocale());
export const faultText = (fault: core.FieldFault) => core.describeFault(fault, language());
export const dayText = (instant: string) => dateText(core.dateInIndia(instant));
export const daysText = (days: number) => t('units.days', { count: days });
export const rupeesText = (rupees: number) => t('units.rupees', { amount: rupees.toLocaleString('en-IN') });

const A_SUNDAY = '2023-01-01';

/** From Sunday, and short enough to head a calendar's columns. */
export const weekdayInitials = () =>
  Array.from({ length: 7 }, (_, day) =>
    core.formatDateAs(core.plusDays(A_SUNDAY, day), 'EEEEEE', dateLocale()),
  );

export function refusalText(refusal: core.Refusal): string {
  if (refusal.code !== 'overlap') return core.describeRefusal(refusal, language());
  const label = inLanguage(refusal.conflict.label, refusal.conflict.labelHi);
  return core.describeRefusal({ ...refusal, conflict: { ...refusal.conflict, label } }, language());
}

/** A true minus sign, which screen readers speak and a hyphen is not. */
export const figureText = (days: number) => String(days).replace('-', '−');

/** `18 Mar 2027, 3:40 pm`, in Indian time. */
export function momentText(instant: string): string {
  const { date, hour, minute } = core.clockInIndia(instant);
  return t(hour < 12 ? 'units.morning' : 'units.afternoon', {
    date: dateText(date),
    time: `${hour % 12 || 12}:${String(minute).padStart(2, '0')}`,
  });
}

export function lengthText(application: core.Application): string {
  if (application.kind === 'tour' || !application.halfDay) return daysText(application.days);
  return application.half ? t(`units.halves.${application.half}`) : t('units.halfDay');
}

type NamesLeaveType =
  { name: string; nameHi?: string | null } | { leaveTypeName: string; leaveTypeNameHi?: string | null };

/** The name of a leave type, from the type itself or from a balance, ledger or application of it. */
export const leaveTypeText = (record: NamesLeaveType): string =>
  'leaveTypeName' in record
    ? inLanguage(record.leaveTypeName, record.leaveTypeNameHi)
    : inLanguage(record.name, record.nameHi);

/** The leave's type, or `Tour to Shimla`. */
export const briefTitle = ({
  kind,
  label,
  labelHi,
}: Pick<core.Brief, 'kind' | 'label'> & { labelHi?: string | null }) =>
  t(`${kind}.titled`, { label: inLanguage(label, labelHi) });

export const applicationTitle = (application: core.Application) => briefTitle(core.labelOf(application));
