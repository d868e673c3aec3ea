import { isStorable } from '@employee-records/core';
import { hasOneOf, simplify } from '@employee-records/core/typed-values';
import { textDamage } from '../../personnel/cell-text.js';
import { Unreadable } from '../../personnel/faults.js';
import { LIMITS } from '../limits.js';
import { cellOf } from '../sheet.js';
import { CHOSEN, holds, missingColumns, placedColumns, typeColumns, type Header } from './columns.js';
import { year, type Column } from './tables.js';
import { MAY_BE, NEAR_MISSES, REGISTER_FIGURES } from './vocabulary.js';
import { lackOf, listed } from './which-table.js';

/** A place that may be one of the table's columns. Without a question it is passed over, and only the desk asks. */
export interface Doubt {
  index: number;
  column: Column;
  question?: Unreadable;
}

const isRegisterFigure = hasOneOf(REGISTER_FIGURES);

/** A register's "Opening Balance" leaves out what was credited and taken since, so the office must choose. */
function doubtedOpenings(header: Header): Doubt[] {
  const figures = header.others.filter(({ label }) => isRegisterFigure(label));
  if (header.table.id !== 'openings' || figures.length === 0) return [];
  const question = new Unreadable('unclear-opening', { headings: listed(figures) });
  const unsure = header.table.byType
    ? typeColumns(header).filter(({ rank }) => rank !== CHOSEN)
    : placedColumns(header).filter(({ column, rank = 0 }) => column.name === 'opening' && rank > 0);
  return unsure.map(({ index, column }) => ({ index, column, question }));
}

export function doubtsAbout(header: Header, thisYear: number): Doubt[] {
  const absent = header.columns.filter(({ index, value }) => index < 0 && !value).map(({ column }) => column);
  const meant = header.others.flatMap(({ label, index, mapped }): Doubt[] => {
    const heading = simplify(label);
    const isEmpty = () => header.rowsBelow.every((row) => !cellOf(row, index));
    const column = absent.find(
      (column) =>
        NEAR_MISSES[column.name]?.test(heading) ||
        (MAY_BE[column.name]?.test(heading) &&
          (holds({ column, index }, header.rowsBelow, thisYear) || (column.isDate && isEmpty()))),
    );
    if (!column || mapped) return [];
    if (column.isDate) return [{ index, column }];
    return [
      { index, column, question: new Unreadable('near-miss', { heading: label, column: column.name }) },
    ];
  });
  return [...meant, ...doubtedOpenings(header)];
}

/** The columns without which no row can be read. Those that only new people need are asked for later. */
export const neededColumns = (header: Header): Column[] => [
  ...missingColumns(header).filter(({ neededForNew }) => !neededForNew),
  ...header.columns.flatMap(({ column, index, value }) =>
    column === year && index < 0 && !value ? [year] : [],
  ),
];

/** Why the rows under a header cannot be read yet, if they cannot. */
export function headerFault(header: Header, thisYear: number): Unreadable | undefined {
  const { table, columns, others, headings } = header;
  const labels = headings.map(({ label }) => label);
  if (labels.some((label) => label.length > LIMITS.headingCharacters || !isStorable(label))) {
    return new Unreadable('bad-heading', { limit: LIMITS.headingCharacters });
  }
  const damage = textDamage(labels.join());
  if (damage) return new Unreadable(damage);
  const needed = neededColumns(header).map(({ name }) => name);
  if (needed.some((name) => name !== year.name) || placedColumns(header).length === 0)
    return lackOf(header, needed);

  for (const { column, index, rival, value } of columns) {
    const parsed = value && column.parse(value.trim(), undefined, thisYear);
    if (typeof parsed === 'object') {
      const unreadable = new Unreadable('empty-cell');
      Object.assign(unreadable.fault, parsed, { column: column.name, value });
      return unreadable;
    }
    if (rival === undefined) continue;
    const [first = '', second = ''] = [labels[index], labels[rival]];
    return simplify(first) === simplify(second)
      ? new Unreadable('heading-twice', { heading: second })
      : new Unreadable('column-twice', { first, second, column: column.name });
  }
  const twice = others.find(({ label }, at) => others.findIndex((other) => other.label === label) < at);
  if (twice && table.id === 'entries') return new Unreadable('heading-twice', { heading: twice.label });
  const doubt = doubtsAbout(header, thisYear).find(({ question }) => question);
  return doubt?.question ?? (needed.length > 0 ? new Unreadable('needs-year') : undefined);
}
