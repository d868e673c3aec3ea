import * as core from '@employee-records/core';
import { t } from 'i18next';
import { say } from '.';
import { inLanguage } from './language';

export const dateText = (date: core.IsoDate) => core.formatDate(date, say);
export const rangeText = (range: core.DateRange) => core.formatRange(range, say);
export const faultText = (fault: core.FieldFault) => core.describeFault(fault, say);
export const dayText = (instant: string) => dateText(core.dateInIndia(instant));
export const daysText = (days: number) => t('units.days', { count: days });
export const rupeesText = (rupees: number) => t('units.rupees', { amount: rupees.toLocaleString('en-IN') });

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
  return application.kind === 'leave' && application.halfDay
    ? t('units.halfDay')
    : daysText(application.days);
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

export const applicationTitle = (application: core.Application) => briefTitle(core.briefOf(application, ''));
