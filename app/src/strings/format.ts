import * as core from '@employee-records/core';
import { t } from 'i18next';
import { say } from '.';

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

/** The leave's type, or `Tour to Shimla`. */
export const briefTitle = ({ kind, label }: Pick<core.Brief, 'kind' | 'label'>) =>
  t(`${kind}.titled`, { label });

export const applicationTitle = (application: core.Application) => briefTitle(core.briefOf(application, ''));
