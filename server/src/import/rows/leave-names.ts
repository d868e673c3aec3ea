import { simplify } from './matching.js';
import { column, DAYS, employeeCode, year, type Table } from './tables.js';
import { orNothing, parseOpening, type Parser } from './values.js';
import { BESIDE_A_TYPE, HEADINGS, LEAVE_NAMES } from './vocabulary.js';

export interface NamedType {
  code: string;
  name: string;
  name_hi: string | null;
}

/** What a type answers to, simplified, the surest first. */
function namesOf({ code, name, name_hi }: NamedType): string[][] {
  const own = [name, name_hi ?? ''].map(simplify);
  const usual = LEAVE_NAMES.map((names) => names.map(simplify)).filter((names) =>
    own.some((one) => names.includes(one)),
  );
  return [[simplify(code)], own, usual.flat()].map((names) => names.filter(Boolean));
}

/** The code that each simplified name stands for. A name that two types have equal claim to stands for neither. */
export function codesByName(types: NamedType[]): Map<string, string> {
  const claims = new Map<string, { rank: number; codes: Set<string> }>();
  for (const type of types) {
    for (const [rank, names] of namesOf(type).entries()) {
      for (const name of names) {
        const claim = claims.get(name);
        if (!claim || rank < claim.rank) claims.set(name, { rank, codes: new Set([type.code]) });
        else if (rank === claim.rank) claim.codes.add(type.code);
      }
    }
  }
  return new Map(
    [...claims].flatMap(([name, { codes }]) => (codes.size === 1 ? [[name, [...codes].join()]] : [])),
  );
}

/** A dash means that this person does not hold the type. "Nil" means that they do, and have no days. */
const parseOpeningIfHeld: Parser = (...cell) => {
  const days = parseOpening(...cell);
  return typeof days === 'string' ? days : orNothing(() => days)(...cell);
};

/** Opening balances with a column for each leave type, which is named by its code. */
export function openingsByType(types: NamedType[]): Table {
  const names = [...codesByName(types)];
  const [opening = [], balance = []] = HEADINGS.opening;
  const columns = types.map(({ code }) => {
    const own = names.flatMap(([name, owner]) => (owner === code ? [name] : []));
    const spellings = [[...BESIDE_A_TYPE, ...opening, code], balance].map((words) =>
      words.flatMap((word) => own.flatMap((name) => [name + word, word + name])),
    );
    return column(code, parseOpeningIfHeld, spellings, { ...DAYS, optional: true, whenEmpty: '' });
  });
  return { id: 'openings', columns: [employeeCode, year, ...columns], byType: true };
}
