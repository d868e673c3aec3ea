import {
  type Application,
  blockedDates,
  type Brief,
  type DateRange,
  formatDayAndMonth,
  type Holiday,
  type IsoDate,
  restoredDates,
} from '@employee-records/core';
import { t } from 'i18next';
import type { Fact } from '../../components/Facts';
import { takesOwnBalance } from '../../strings/days';
import { dateLocale, lengthText, rangeText, rupeesText } from '../../strings/format';
import { inLanguage } from '../../strings/language';

export const holidayName = ({ name, nameHi }: Holiday): string => inLanguage(name, nameHi);

/** `13 Mar, 14 Mar`, or `null` for no dates. */
export const dateList = (dates: readonly IsoDate[] = []): string | null =>
  dates.map((date) => formatDayAndMonth(date, dateLocale())).join(', ') || null;

/** A cancelled application is listed only for the dates that were taken. */
export const briefDates = (brief: Brief): string =>
  brief.status === 'cancelled' ? t(`${brief.kind}.taken`, { dates: rangeText(brief) }) : rangeText(brief);

/** `null` unless it was cut short. */
export const takenBeforeCancelling = (application: Application): DateRange | null =>
  application.status === 'cancelled' ? blockedDates(application) : null;

/** The order under which the office recorded leave that was sanctioned on paper. */
export const orderOf = (application: Application): string | null =>
  application.kind === 'leave' ? application.orderNumber : null;

export function reasonOf(application: Application): string {
  if (application.kind === 'tour') return application.purpose;
  const { orderNumber: number, reason } = application;
  return number === null ? reason : t('application.order', { number });
}

function datesNotCharged(application: Application): Fact[] {
  const leave = application.kind === 'leave' ? application : undefined;
  const taken = takenBeforeCancelling(application);
  const restored = taken && restoredDates(application);
  const fate = leave && takesOwnBalance(leave) ? 'Restored' : 'Cancelled';
  return [
    [t('application.freeDates'), dateList(leave?.freeDates)],
    [t('application.datesTaken'), taken && rangeText(taken)],
    [t(`application.dates${fate}`), restored && rangeText(restored)],
    [t(`application.days${fate}`), leave?.daysRestored?.toString() ?? null],
  ];
}

function factsOfKind(application: Application): Fact[] {
  if (application.kind === 'tour') {
    const { purpose, mode, estimatedCost } = application;
    return [
      [t('tour.purpose'), purpose],
      [t('tour.mode'), t(`tour.modes.${mode}`)],
      [t('tour.cost'), estimatedCost === null ? null : rupeesText(estimatedCost)],
    ];
  }
  const { orderNumber, reason, leaveAddress, contact } = application;
  return [
    orderNumber === null ? [t('leave.reason'), reason] : [t('application.orderNumber'), orderNumber],
    [t('leave.address'), leaveAddress],
    [t('leave.contact'), contact],
  ];
}

/** What an application's title and its line of dates leave unsaid, as label and value rows. */
export const particularsOf = (application: Application): Fact[] => [
  ...datesNotCharged(application),
  ...factsOfKind(application),
  [t('application.number'), application.number],
];

export const factsOf = (application: Application): Fact[] => [
  [t('tour.destination'), application.kind === 'tour' ? application.destination : null],
  [t('application.dates'), rangeText(application)],
  [t('application.days'), lengthText(application)],
  ...particularsOf(application),
];
