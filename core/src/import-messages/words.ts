import { commandLineRemedies, english } from './en';
import { hindi } from './hi';
import type { Message, MessageValue, Sentences } from './message';
import type {
  ChangedEmployee,
  ChangedOpening,
  Counts,
  EmployeeValue,
  ImportFault,
  ImportNote,
  ImportReport,
  ImportTable,
  Origin,
} from './report';

const LANGUAGES = { en: english, hi: hindi } satisfies Record<string, Sentences>;

const fill = (sentence: string, values: Record<string, MessageValue>) =>
  sentence.replace(/\{\{(\w+)\}\}/g, (_, name: string) => [values[name]].flat().join(', '));

/** Puts the parts of an import's report into words. */
export function importWords(language: keyof typeof LANGUAGES, reader: 'desk' | 'command-line') {
  const { faults, notes, tables, fields, report, remedies: deskRemedies } = LANGUAGES[language];
  const sentences = { ...faults, ...notes };
  const remedies: Record<string, string> = reader === 'desk' ? deskRemedies : commandLineRemedies;

  function say({ code, values }: Message): string {
    const sentence = sentences[code].replace(/\[\[(\w+)\]\]/g, (_, name: string) => remedies[name] ?? '');
    return fill(sentence.trim(), {
      ...values,
      table: tables[values.table as ImportTable],
      otherTable: tables[values.otherTable as ImportTable],
    });
  }

  const origin = ({ file, sheet }: Origin) =>
    sheet === null ? file : `${file}, ${fill(report.sheet, { sheet })}`;

  const shown = (value: EmployeeValue) =>
    typeof value === 'boolean' ? report[value ? 'yes' : 'no'] : (value ?? report.none);

  return {
    say,
    origin,
    overwriteLabel: report.overwrite,
    table: (table: ImportTable) => tables[table],
    field: (name: string) => (fields as Record<string, string>)[name] ?? name,
    /** A value of a preview's line. */
    value: (text: string | null) => shown(text === 'true' || text === 'false' ? text === 'true' : text),

    fault(fault: ImportFault): string {
      const { row, column, value } = fault;
      const place = [origin(fault)];
      if (row !== null) place.push(fill(report.row, { row }));
      if (column !== null) place.push(fill(report.column, { column }));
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

    opening: (change: ChangedOpening) => fill(report.opening, { ...change }),

    employee({ employeeCode, name, isNew, changes }: ChangedEmployee): string {
      const described = changes.map(
        ({ column, before, after }) =>
          `${fields[column]}: ${isNew ? '' : `${shown(before)} → `}${shown(after)}`,
      );
      return `${employeeCode} ${name}${isNew ? ` (${report.new})` : ''} – ${described.join('; ')}`;
    },

    leaveTypes: ({ carryForward, lapse }: ImportReport['leaveTypes']) =>
      fill(report.carrying, {
        carryForward: carryForward.join(', ') || report.none,
        lapse: lapse.join(', ') || report.none,
      }),
  };
}
