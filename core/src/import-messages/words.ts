import { commandLineRemedies, english } from './en';
import { hindi } from './hi';
import type { Message, MessageValue, Sentences } from './message';
import type { Change, Counts, ImportFault, ImportNote, ImportReport, ImportTable, Origin } from './report';

const LANGUAGES = { en: english, hi: hindi } satisfies Record<string, Sentences>;

const fill = (sentence: string, values: Record<string, MessageValue>) =>
  sentence.replace(/\{\{(\w+)\}\}/g, (_, name: string) => [values[name]].flat().join(', '));

/** Puts the parts of an import's report into words. */
export function importWords(language: keyof typeof LANGUAGES, reader: 'desk' | 'command-line') {
  const { faults, notes, tables, fields, report, remedies: deskRemedies } = LANGUAGES[language];
  const sentences = { ...faults, ...notes };
  const remedies: Record<string, string> = reader === 'desk' ? deskRemedies : commandLineRemedies;

  const field = (name: string) => (fields as Record<string, string>)[name] ?? name;
  const asFields = (names: MessageValue = []) => [names].flat().map((name) => field(String(name)));

  function say({ code, values }: Message): string {
    const sentence = sentences[code].replace(/\[\[(\w+)\]\]/g, (_, name: string) => remedies[name] ?? '');
    return fill(sentence.trim(), {
      ...values,
      ...(reader === 'desk' && { column: asFields(values.column), columns: asFields(values.columns) }),
      table: tables[values.table as ImportTable],
      otherTable: tables[values.otherTable as ImportTable],
    });
  }

  const origin = ({ file, sheet }: Origin) =>
    sheet === null ? file : `${file}, ${fill(report.sheet, { sheet })}`;

  const shown = (value: string | boolean | null) =>
    typeof value === 'boolean' ? report[value ? 'yes' : 'no'] : (value ?? report.none);

  /** A value of a preview's line, with the name of the person whose code it is. */
  function value(text: string | null, name?: string | null): string {
    if (name) return text ? `${name} (${text})` : name;
    return shown(text === 'true' || text === 'false' ? text === 'true' : text);
  }

  return {
    say,
    origin,
    overwriteLabel: report.overwrite,
    table: (table: ImportTable) => tables[table],
    field,
    value,
    changeKind: (change: Change['change']) => report[change],

    /** A preview's line, in one line of text. */
    change({ employeeCode, name, record, change, fields, effect }: Change): string {
      const described = fields.map(({ before, after, beforeName, afterName, ...item }) => {
        const [was, is] = [value(before, beforeName), value(after, afterName)];
        return `${field(item.field)}: ${{ added: is, changed: `${was} → ${is}`, removed: was }[change]}`;
      });
      const subject = [employeeCode, name, record, change !== 'changed' && `(${report[change]})`];
      return [subject.filter(Boolean).join(' '), described.join('; '), effect && say(effect)]
        .filter(Boolean)
        .join(' – ');
    },

    /** The headings of a preview that is saved for a spreadsheet. */
    sheetHeadings: [
      report.table,
      fields.employee_code,
      fields.name,
      report.record,
      report.change,
      report.field,
      report.before,
      report.after,
      report.effect,
    ],

    fault(fault: ImportFault): string {
      const { row, column, heading, value } = fault;
      const place = [origin(fault)];
      if (row !== null) place.push(fill(report.row, { row }));
      if (column !== null) place.push(fill(report.column, { column: heading ?? column }));
      if (value) place.push(fill(report.value, { value }));
      return `${place.join(', ')}: ${say(fault)}`;
    },

    note: ({ file, sheet, ...note }: ImportNote) =>
      file === null ? say(note) : `${origin({ file, sheet })}: ${say(note)}`,

    counts: ({ added, changed, unchanged, removed }: Counts) =>
      fill(
        report.counts,
        Object.fromEntries(
          Object.entries({ added, changed, unchanged, removed }).map(([name, count]) => [
            name,
            count.toLocaleString('en-IN'),
          ]),
        ),
      ),

    leaveTypes: ({ carryForward, lapse }: ImportReport['leaveTypes']) =>
      fill(report.carrying, {
        carryForward: carryForward.join(', ') || report.none,
        lapse: lapse.join(', ') || report.none,
      }),
  };
}
