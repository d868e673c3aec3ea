import {
  type Application,
  blockedDates,
  type Employee,
  lengthOf,
  partOf,
  restoredDates,
  toDays,
} from '@employee-records/core';
import { t } from 'i18next';
import type { Fact } from '../../components/Facts';
import { html } from '../../printing/html';
import type { Paper } from '../../printing/paper';
import { departmentName } from '../../strings/department';
import { daysText, leaveTypeText, lengthText, momentText, rangeText } from '../../strings/format';

const css = `
  header { padding-bottom: 12pt; border-bottom: 1.5pt solid; text-align: center; }
  .facts { table-layout: fixed; font-size: 12pt; }
  .facts td { padding: 5pt 8pt 5pt 0; }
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

function cancellation(application: Application) {
  const { cancelledAt, cancelledBy } = application;
  const [taken, restored] = [blockedDates(application), restoredDates(application)];
  return html`<div class="cancelled">
    <h2>${t(taken ? 'slip.cancelledInPart' : 'status.cancelled')}</h2>
    ${table([
      [t('slip.datesCancelled'), restored && rangeText(restored)],
      [
        t('slip.datesTaken'),
        taken && `${rangeText(taken)} (${daysText(toDays(lengthOf(partOf(application, taken))))})`,
      ],
      [t('slip.cancelledBy'), personText(cancelledBy)],
      [t('slip.cancelledAt'), cancelledAt && momentText(cancelledAt)],
    ])}
  </div>`;
}

function whatWasSanctioned(application: Application): Fact[] {
  const dates: Fact = [t('application.dates'), rangeText(application)];
  if (application.kind === 'tour') {
    return [
      [t('tour.destination'), application.destination],
      [t('tour.mode'), t(`tour.modes.${application.mode}`)],
      dates,
      [t('slip.days'), lengthText(application)],
    ];
  }
  const { half, freeDates, orderNumber } = application;
  return [
    [t('slip.kind'), leaveTypeText(application)],
    dates,
    [t('slip.days'), half ? t(`slip.${half}`) : lengthText(application)],
    [t('slip.holidays'), freeDates.length > 0 ? daysText(freeDates.length) : null],
    [t('slip.order'), orderNumber],
  ];
}

/** To be shown to anyone, so it has no reason, purpose, address or remarks. */
export function slipPaper(application: Application, employee: Employee, checkedAt: string): Paper {
  const { kind, number, status, decidedBy, decidedAt } = application;
  const title = t(`slip.title.${kind}`);
  // The clerk who enters leave sanctioned on paper is not the one who approved it.
  const step = application.kind === 'leave' && application.orderNumber !== null ? 'recorded' : 'approved';
  const body = html`<header>
      <h2>${departmentName()}</h2>
      <h1>${title}</h1>
    </header>
    ${status === 'cancelled' && cancellation(application)}
    ${table([
      [t('slip.number'), number],
      [t('slip.name'), employee.name],
      [t('printing.code'), employee.employeeCode],
      [t('slip.designation'), employee.designation],
      [t('slip.office'), employee.office],
      [t('slip.department'), employee.department],
      ...whatWasSanctioned(application),
      [t(`slip.${step}By`), personText(decidedBy)],
      [t(`slip.${step}At`), decidedAt && momentText(decidedAt)],
    ])}
    <footer>${t('slip.checked', { moment: momentText(checkedAt) })}</footer>`;
  return { title: `${title} ${number}`, body, css };
}
