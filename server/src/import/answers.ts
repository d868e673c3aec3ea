import { basename } from 'node:path';
import { message, type Cause, type Origin } from '@employee-records/core/import-messages';
import { DETAIL, IGNORE, REMARK, sheetId, type SheetAnswers } from '@employee-records/core/office';
import { isOneOf } from '@employee-records/core/typed-values';
import type { NamedType } from '../personnel/leave-types/names.js';
import type { Header } from './rows/columns.js';
import { COLUMN_NAMES } from './rows/headings.js';

/** All that the office has said of one sheet. */
export type Answers = SheetAnswers & Required<Pick<SheetAnswers, 'columns' | 'values' | 'marks'>>;

function isAbout({ of }: SheetAnswers, { file, sheet }: Origin): boolean {
  const names = [file, basename(file)].flatMap((name) => [name, sheetId({ file: name, sheet })]);
  return of === undefined || of === sheet || names.includes(of);
}

/** What is said of a sheet by name outweighs what is said of all. An empty value is no value. */
export function answersFor(origin: Origin, all: SheetAnswers[]): Answers {
  const own = all
    .filter((one) => isAbout(one, origin))
    .sort((a, b) => Number(a.of !== undefined) - Number(b.of !== undefined));
  const values = own.flatMap(({ values = {} }) => Object.entries(values));
  return {
    table: own.findLast(({ table }) => table)?.table,
    headerRow: own.findLast(({ headerRow }) => headerRow !== undefined)?.headerRow,
    columns: own.flatMap(({ columns = [] }) => columns),
    values: Object.fromEntries(values.filter(([, value]) => value.trim())),
    marks: Object.assign({}, ...own.map(({ marks }) => marks)),
  };
}

interface AnsweredSheet {
  origin: Origin;
  headers: Header[];
}

/** Answers that name nothing, and a value that was meant for one table but fits two. */
export function faultsOfAnswers(all: SheetAnswers[], sheets: AnsweredSheet[], types: NamedType[]): Cause[] {
  const columns = [...COLUMN_NAMES, DETAIL, REMARK, IGNORE];
  const isTarget = isOneOf([...columns, ...types.map(({ code }) => code)]);
  return all.flatMap((answers): Cause[] => {
    const own = sheets.filter(({ origin }) => isAbout(answers, origin));
    if (answers.of !== undefined && own.length === 0) return [message('unknown-sheet', { name: answers.of })];
    const given = Object.keys(answers.values ?? {});
    const unknown = [
      ...(answers.columns ?? []).flatMap(([, ours]) => (isTarget(ours) ? [] : [ours])),
      ...given.filter((column) => !COLUMN_NAMES.includes(column)),
    ];
    const shared = given.flatMap((column) => {
      const takers = own
        .flatMap(({ headers }) => headers)
        .filter((header) =>
          header.columns.some(
            (placed) => placed.column.name === column && placed.value === answers.values?.[column],
          ),
        );
      const [table, otherTable] = new Set(takers.map(({ table }) => table.id));
      return answers.of === undefined && table && otherTable
        ? [message('value-for-two', { column, table, otherTable })]
        : [];
    });
    return [...unknown.map((column) => message('unknown-column', { column, columns })), ...shared];
  });
}
