import {
  type Application,
  type Balances,
  blockedDates,
  type Booking,
  type Employee,
  type IsoDate,
  type LeaveApplication,
  lengthOf,
  partOf,
  prefixAndSuffix,
  restoredDates,
  toDays,
  yearOf,
} from '@employee-records/core';
import { t } from 'i18next';
import type { Fact } from '../../components/Facts';
import { html } from '../../printing/html';
import type { Paper } from '../../printing/paper';
import { cancelledText, debitedText, takesOwnBalance } from '../../strings/days';
import { departmentName } from '../../strings/department';
import { daysText, leaveTypeText, lengthText, momentText, rangeText } from '../../strings/format';
import { daysOffText } from './daysOff';

/** What the device holds besides the application. */
interface Records {
  employee: Employee;
  account: Balances;
  bookings: Booking[];
  today: IsoDate;
  checkedAt: string;
}

const css = `
  header { padding-bottom: 12pt; border-bottom: 1.5pt solid; text-align: center; }
  .facts { table-layout: fixed; font-size: 12pt; }
  .facts td { padding: 4pt 8pt 4pt 0; }
  .facts td:first-child { width: 32%; }
  .cancelled { margin: 14pt 0 8pt; padding: 6pt 14pt 12pt; border: 3pt solid; }
  .cancelled h2 { font-size: 22pt; text-align: center; text-transform: uppercase; }
  footer { padding-top: 14pt; }`;

const table = (facts: Fact[]) =>
  html`<table class="ruled facts">
    ${facts.map(
      ([label, value]) =>
        value !== null &&
        html`<tr>
          <td class="muted">${label}</td>
          <td><b>${value}</b></td>
        </tr>`,
    )}
  </table>`;

const personText = (person: Application['decidedBy']) => person && `${person.name}, ${person.designation}`;

function cancellation(application: Application, { account }: Records) {
  const { cancelledAt, cancelledBy } = application;
  const [taken, restored] = [blockedDates(application), restoredDates(application)];
  return html`<div class="cancelled">
    <h2>${t(taken ? 'sanction.cancelledInPart' : 'status.cancelled')}</h2>
    ${table([
      [t('sanction.datesCancelled'), restored && rangeText(restored)],
      [
        t('sanction.datesTaken'),
        taken && `${rangeText(taken)} (${daysText(toDays(lengthOf(partOf(application, taken))))})`,
      ],
      [
        t('sanction.daysCancelled'),
        application.kind === 'leave' ? cancelledText(application, account.items) : null,
      ],
      [t('sanction.cancelledBy'), personText(cancelledBy)],
      [t('sanction.cancelledAt'), cancelledAt && momentText(cancelledAt)],
    ])}
  </div>`;
}

/** The days off around the dates that stand. The device has the holidays only from last year on. */
function prefixedAndSuffixed(
  leave: LeaveApplication,
  { account: { holidays }, bookings, today }: Records,
): Fact[] {
  if (!blockedDates(leave) || leave.fromDate <= `${yearOf(today) - 1}-01-01`) return [];
  const booked = bookings.map(({ blocks }) => blocks);
  const { prefixed, suffixed } = prefixAndSuffix(leave, holidays, booked);
  return [
    [t('sanction.prefixed'), daysOffText(prefixed, holidays)],
    [t('sanction.suffixed'), leave.status === 'approved' ? daysOffText(suffixed, holidays) : null],
  ];
}

const forwardings = ({ forwards }: Application): Fact[] =>
  forwards.flatMap(({ by, at, remarks }): Fact[] => [
    [t('forward.by'), personText(by)],
    [t('sanction.forwardedAt'), momentText(at)],
    [t('sanction.forwardersRemarks'), remarks],
  ]);

function whatWasSanctioned(application: Application, records: Records): Fact[] {
  const dates: Fact = [t('application.dates'), rangeText(application)];
  if (application.kind === 'tour') {
    return [
      [t('tour.destination'), application.destination],
      [t('tour.mode'), t(`tour.modes.${application.mode}`)],
      dates,
      [t('sanction.days'), lengthText(application)],
    ];
  }
  const { freeDates, orderNumber, chargedTo } = application;
  const fromAnother = chargedTo !== null && !takesOwnBalance(application);
  return [
    [t('sanction.kind'), leaveTypeText(application)],
    dates,
    [t('sanction.days'), lengthText(application)],
    [t('sanction.debited'), fromAnother ? debitedText(application, records.account.items) : null],
    [t('sanction.holidays'), freeDates.length > 0 ? daysText(freeDates.length) : null],
    ...prefixedAndSuffixed(application, records),
    [t('sanction.order'), orderNumber],
  ];
}

/** To be shown to anyone, so it has no reason, purpose or address, and only a forwarding officer's remarks. */
export function slipPaper(application: Application, records: Records): Paper {
  const { employee, checkedAt } = records;
  const { kind, number, status, decidedBy, decidedAt } = application;
  const title = t(`sanction.title.${kind}`);
  // The clerk who enters leave sanctioned on paper is not the one who approved it.
  const step = application.kind === 'leave' && application.orderNumber !== null ? 'recorded' : 'approved';
  const body = html`<header>
      <h2>${departmentName()}</h2>
      <h1>${title}</h1>
    </header>
    ${status === 'cancelled' && cancellation(application, records)}
    ${table([
      [t('sanction.number'), number],
      [t('sanction.name'), employee.name],
      [t('printing.code'), employee.employeeCode],
      [t('sanction.designation'), employee.designation],
      [t('sanction.office'), employee.office],
      [t('sanction.department'), employee.department],
      ...whatWasSanctioned(application, records),
      ...forwardings(application),
      [t(`sanction.${step}By`), personText(decidedBy)],
      [t(`sanction.${step}At`), decidedAt && momentText(decidedAt)],
    ])}
    <footer>${t('sanction.checked', { moment: momentText(checkedAt) })}</footer>`;
  return { title: `${title} ${number}`, body, css };
}
