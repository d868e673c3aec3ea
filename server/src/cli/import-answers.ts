import { markMeaning, SHEET_KINDS, type SheetAnswers } from '@employee-records/core/office';
import { simplify } from '@employee-records/core/typed-values';
import { InvalidArgumentError, type Command } from 'commander';
import { TABLES } from '../import/rows/tables.js';
import { COLUMN_NAMES, readsAs, toHeading } from '../import/rows/headings.js';
import { wholeNumber } from './options.js';

export type AnswerFlags = { year?: number } & Partial<
  Record<'table' | 'headerRow' | 'column' | 'set' | 'mark', SheetAnswers[]>
>;

/** A repeatable flag. `read` gives nothing for a value that makes no sense. */
const answer =
  (form: RegExp, example: string, read: (value: string, key: string) => SheetAnswers | undefined) =>
  (text: string, earlier: SheetAnswers[] = []): SheetAnswers[] => {
    const { of, key = '', value } = form.exec(text.trim())?.groups ?? {};
    const answers = value && read(value.trim(), key.trim());
    if (!answers) throw new InvalidArgumentError(`Write it as in ${example}.`);
    return [...earlier, { of: of?.trim(), ...answers }];
  };

const OF_A_SHEET = /^(?:(?<of>.+)=)?(?<value>[^=]+)$/s;

const oneOf = <Word extends string>(words: readonly Word[], text: string) =>
  words.find((word) => simplify(word) === simplify(text));

/** A column by its own name, or by any heading that a sheet could give it. */
const columnNamed = (name: string) =>
  oneOf(COLUMN_NAMES, name) ??
  Object.values(TABLES)
    .flatMap(({ columns }) => columns)
    .find((column) => readsAs(toHeading(name), column))?.name ??
  name;

/** The flags that answer what the desk would ask. SHEET is a file, a sheet, or `file:sheet`. */
export const addAnswerFlags = (command: Command): Command =>
  command
    .option(
      '--table <[SHEET=]table>',
      `which table a sheet is: ${SHEET_KINDS.join(', ')}; repeatable`,
      answer(OF_A_SHEET, `"Sheet2=holidays". The tables are ${SHEET_KINDS.join(', ')}`, (name) => {
        const table = oneOf(SHEET_KINDS, name);
        return table && { table };
      }),
    )
    .option(
      '--header-row <[SHEET=]row>',
      'the row that has the headings, or 0 for none; repeatable',
      answer(OF_A_SHEET, '"Sheet2=3"', (row) => (/^\d+$/.test(row) ? { headerRow: Number(row) } : undefined)),
    )
    .option(
      '--column <THEIRS=ours>',
      'read a heading, or a place such as #2 or SHEET:#2, as a column, a leave type, "detail", "remark" or "ignore"; repeatable',
      answer(
        /^(?:(?<of>.+):(?=#\d+\s*=))?(?<key>.+)=(?<value>[^=]+)$/s,
        '"GPF No.=employee_code"',
        (ours, theirs) => ({
          columns: [[theirs, ours]],
        }),
      ),
    )
    .option(
      '--set <[SHEET:]column=value>',
      'one value for every row of the sheets that lack that column; repeatable',
      answer(/^(?:(?<of>[^=]+):)?(?<key>[^=:]+)=(?<value>.+)$/s, '"department=Revenue"', (value, column) => ({
        values: { [columnNamed(column)]: value },
      })),
    )
    .option('--year <year>', 'the same as --set year=YYYY', wholeNumber(1900, 2999))
    .option(
      '--mark <TEXT=meaning>',
      'what a remark or group heading says of its rows: closed or open for holidays, left or serving for staff; repeatable',
      answer(/^(?<key>.+)=(?<value>[^=]+)$/s, '"Local holiday=closed"', (word, text) => {
        const meaning = oneOf(markMeaning.options, word);
        return meaning && { marks: { [text]: meaning } };
      }),
    );

export function answersIn({ year, table, headerRow, column, set, mark }: AnswerFlags): SheetAnswers[] {
  const ofYear = year === undefined ? [] : [{ values: { year: String(year) } }];
  return [ofYear, table, headerRow, column, set, mark].flatMap((answers) => answers ?? []);
}
