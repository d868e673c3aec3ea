import type { Statement } from '@employee-records/core';
import { t } from 'i18next';
import { html } from '../../printing/html';
import type { Paper } from '../../printing/paper';
import { departmentName } from '../../strings/department';
import { dateText, leaveTypeText } from '../../strings/format';
import { type AccountLine, type AccountPeriod, closingLines, pendingLines, periodsOf } from './accountLines';

const css = `
  header { margin-bottom: 8pt; padding-bottom: 10pt; border-bottom: 1.5pt solid; text-align: center; }
  .ruled { table-layout: fixed; }
  .ruled thead th { border-bottom: 1pt solid; }
  .ruled .days { width: 10%; padding: 3pt 0 3pt 4pt; text-align: right; }
  .date { width: 17%; }
  .reference { width: 20%; }
  .ruled .period > * { padding-top: 10pt; }
  .period { break-after: avoid; }
  .withdrawn { text-decoration: line-through; }
  .note { font-size: 9pt; }
  section, footer { padding-top: 14pt; }`;

function row({ date, title, notes, reference, added, taken, balance, withdrawn }: AccountLine) {
  const struck = withdrawn && 'withdrawn';
  return html`<tr>
    <td>${date}</td>
    <td>
      <p class="${struck}">${title}</p>
      ${notes.map((note) => html`<p class="muted note">${note}</p>`)}
    </td>
    <td class="${struck}">${reference}</td>
    <td class="days ${struck}">${added}</td>
    <td class="days ${struck}">${taken}</td>
    <td class="days"><b>${balance}</b></td>
  </tr>`;
}

const period = ({ title, broughtForward, lines }: AccountPeriod) =>
  html`<tr class="period">
      <th colspan="2">${title}</th>
      <td colspan="3" class="days muted">${t('leaveAccount.broughtForward')}</td>
      <td class="days"><b>${broughtForward}</b></td>
    </tr>
    ${lines.map(row)}`;

function pendingLeave(statement: Statement) {
  const lines = pendingLines(statement);
  return (
    lines.length > 0 &&
    html`<section class="keep">
      <h2>${t('leaveAccount.pending')}</h2>
      <table class="ruled">
        ${lines.map(
          ({ reference, title, days }) =>
            html`<tr>
              <td class="date">${reference}</td>
              <td>${title}</td>
              <td class="days">${days}</td>
            </tr>`,
        )}
      </table>
    </section>`
  );
}

/** One person's leave of one type, for audit, transfer and pension. */
export function accountPaper(statement: Statement): Paper {
  const { employee, leaveType, today } = statement;
  const title = t('leaveAccount.titled', { type: leaveTypeText(leaveType) });
  const heading = html`<header>
    <h2>${departmentName()}</h2>
    <h1>${title}</h1>
    <p><b>${employee.name}</b> (${employee.employeeCode}), ${employee.designation}, ${employee.office}</p>
  </header>`;
  const body = html`<table class="ruled">
      <thead>
        <tr>
          <th class="date">${t('leaveAccount.columns.date')}</th>
          <th>${t('leaveAccount.columns.entry')}</th>
          <th class="reference">${t('leaveAccount.columns.reference')}</th>
          ${(['added', 'taken', 'balance'] as const).map(
            (column) => html`<th class="days">${t(`leaveAccount.columns.${column}`)}</th>`,
          )}
        </tr>
      </thead>
      <tbody>
        ${periodsOf(statement).map(period)}
      </tbody>
    </table>
    ${pendingLeave(statement)}
    <footer class="keep">
      ${closingLines(statement).map((line) => html`<p><b>${line}</b></p>`)}
      <p class="muted">${t('leaveAccount.asRecorded', { date: dateText(today) })}</p>
    </footer>`;
  return { title: `${title} ${employee.employeeCode}`, heading, body, css };
}
