import type { Employee, Section } from '@employee-records/core';
import { t } from 'i18next';
import { html } from '../../printing/html';
import type { Paper } from '../../printing/paper';
import { momentText } from '../../strings/format';
import { pagesOf, type Row, type Stretch } from './bookPages';
import type { Sections } from './sections';

const css = `
  @page { @bottom-right { content: counter(page) ' / ' counter(pages); font: 8pt sans-serif; } }
  .running { display: flex; justify-content: space-between; gap: 12pt; border-bottom: 1pt solid; }
  .cover { padding-top: 14pt; }
  h2 { padding-top: 14pt; border-bottom: 0.5pt solid #999; }
  .entries { table-layout: fixed; }
  .entries tr { break-inside: auto; }
  .entries td:first-child { width: 30%; }
  .details { display: flex; flex-wrap: wrap; }
  .details p { box-sizing: border-box; width: 100%; }
  .details .short { width: 50%; padding-right: 4pt; }
  .details span { white-space: pre-wrap; }`;

const entry = ({ title, dates, details }: Row) =>
  html`<tr>
    <td>
      <b>${title}</b>
      <p class="muted">${dates}</p>
    </td>
    <td>
      <div class="details">
        ${details.map(
          ({ label, value, short }) =>
            html`<p class="${short && 'short'}">
              <span class="muted">${label}:</span> <span>${value}</span>
            </p>`,
        )}
      </div>
    </td>
  </tr>`;

function stretch({ section, continued, rows }: Stretch) {
  const name = t(`book.sections.${section}`);
  const entries = html`<table class="ruled entries">
    ${rows.map(entry)}
  </table>`;
  return html`<h2>${continued ? t('book.continued', { section: name }) : name}</h2>
    ${rows.length > 0 ? entries : html`<p class="muted">${t('book.empty')}</p>`}`;
}

interface Copy {
  employee: Employee;
  book: Sections;
  sections: readonly Section[];
  checkedAt: string;
  /** Whose copy it is, if not the employee's. */
  copy?: string;
}

export function bookPaper({ employee, book, sections, checkedAt, copy = t('book.ownCopy') }: Copy): Paper {
  const { name, employeeCode, designation, office, department } = employee;
  const cover = html`<div class="cover">
    <h1>${t('book.title')}</h1>
    <p>${designation} · ${office}</p>
    <p>${department}</p>
    <p class="muted">${copy}</p>
  </div>`;
  return {
    title: `${t('book.title')} ${employeeCode}`,
    heading: html`<div class="running">
      <p><b>${name}</b> · ${t('printing.code')} ${employeeCode}</p>
      <p>${t('book.asOf', { moment: momentText(checkedAt) })}</p>
    </div>`,
    body: pagesOf(book, sections).map((page, index) => html`${index === 0 && cover}${page.map(stretch)}`),
    css,
  };
}
