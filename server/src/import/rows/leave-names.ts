import { parseOpening } from '@employee-records/core/typed-values';
import { codesByName, type NamedType } from '../../personnel/leave-types/names.js';
import { employeeCode, headed, year, type Table } from './tables.js';
import { BESIDE_A_TYPE, HEADINGS } from './vocabulary.js';

/** Opening balances with a column for each leave type, which is named by its code. */
export function openingsByType(types: NamedType[]): Table {
  const names = [...codesByName(types)];
  const [opening = [], balance = []] = HEADINGS.opening;
  const columns = types.map(({ code }) => {
    const own = names.flatMap(([name, owner]) => (owner === code ? [name] : []));
    const spellings = [[...BESIDE_A_TYPE, ...opening, code], balance].map((words) =>
      words.flatMap((word) => own.flatMap((name) => [name + word, word + name])),
    );
    return headed({ name: code, parse: parseOpening, optional: true }, spellings);
  });
  return { id: 'openings', columns: [employeeCode, year, ...columns], byType: true };
}
