import { dateInIndia, plusDays } from '@employee-records/core';
import type { Slip } from '@employee-records/core/office';
import { html } from '../printing/html';
import type { Paper } from '../printing/paper';
import { departmentName } from '../strings/department';
import { LANGUAGES } from '../strings/language';
import { typedDate } from './parts/fields';
import { t } from './strings';

/** In two halves, which are easier to copy. The server ignores the space. */
export const codeText = (code: string) => `${code.slice(0, 5)} ${code.slice(5)}`;

/** A code ends part of the way through a day, so a slip names the last whole one. */
export const lastDayOf = ({ expiresAt }: Slip) => plusDays(dateInIndia(expiresAt), -1);

const inBoth = (key: 'address' | 'employeeCode' | 'oneTimeCode' | 'useBy') =>
  LANGUAGES.map((lng) => t(`slip.${key}`, { lng })).join(' / ');

const slipOf = (slip: Slip) =>
  html`<div class="slip">
    <b>${slip.name}</b> · ${slip.office}
    <p>${inBoth('address')}: <b>${location.origin}/app/</b></p>
    <p>${inBoth('employeeCode')}: <b>${slip.employeeCode}</b></p>
    <p>${inBoth('oneTimeCode')}: <code>${codeText(slip.oneTimeCode)}</code></p>
    <p>${inBoth('useBy')}: <b>${typedDate(lastDayOf(slip))}</b></p>
    ${LANGUAGES.map((lng) => html`<p class="muted" lang="${lng}">${t('slip.steps', { lng })}</p>`)}
  </div>`;

/** Each office starts a page, so that its slips can be sent off together. */
export const slipsPaper = (slips: Slip[]): Paper => ({
  title: t('pages.slips'),
  body: [...new Set(slips.map(({ office }) => office))].map(
    (office) => html`${slips.filter((slip) => slip.office === office).map(slipOf)}`,
  ),
  css: `
    .slip { display: inline-block; box-sizing: border-box; width: 50%; padding: 8pt; vertical-align: top; }
    .slip { border: 0.5pt dashed #000; font-size: 9pt; break-inside: avoid; }
    .slip code { font: bold 11pt monospace; white-space: nowrap; }
    .slip .muted { font-size: 8pt; }`,
});

export const tablePaper = (title: string, headings: string[], rows: string[][]): Paper => ({
  title,
  landscape: true,
  heading: html`<h1>${title}</h1>
    <p class="muted">${departmentName()}</p>`,
  body: html`<table class="ruled">
    <thead>
      <tr>
        ${headings.map((heading) => html`<th>${heading}</th>`)}
      </tr>
    </thead>
    <tbody>
      ${rows.map(
        (cells) =>
          html`<tr>
            ${cells.map((cell) => html`<td>${cell}</td>`)}
          </tr>`,
      )}
    </tbody>
  </table>`,
});
