import { chargedIn, chargesByYear, datesOfHalf, type Span } from './charges';
import type { Tenths } from './days';
import type { LedgerKind } from './vocabulary';

/** One ledger row to append. `change` is signed: what it does to the available days. */
export interface LedgerMove {
  year: number;
  kind: LedgerKind;
  change: Tenths;
  /** The part of the change that falls on dates from 1 July. The balance keeps it, and the ledger does not. */
  fromJuly?: Tenths;
}

/** The direction of each kind of row, and the figure of the balance that it moves the other way. */
export const LEDGER_EFFECT = {
  reserve: { sign: -1, figure: 'pending' },
  release: { sign: 1, figure: 'pending' },
  debit: { sign: -1, figure: 'used' },
  restore: { sign: 1, figure: 'used' },
} as const satisfies Record<LedgerKind, { sign: 1 | -1; figure: 'pending' | 'used' }>;

/** A row of each kind, in order, for each year that the span touches. */
export function movesFor(span: Span, kinds: readonly LedgerKind[]): LedgerMove[] {
  return chargesByYear(span).flatMap(({ year, tenths }) => {
    const fromJuly = chargedIn(span, datesOfHalf(year, 2));
    return kinds.map((kind) => {
      const { sign } = LEDGER_EFFECT[kind];
      return { year, kind, change: sign * tenths, fromJuly: sign * fromJuly + 0 };
    });
  });
}

export interface YearTotals {
  year: number;
  pending: Tenths;
  pendingFromJuly: Tenths;
  used: Tenths;
  usedFromJuly: Tenths;
}

/** What the rows add to `pending` and `used`, by year. Over a whole ledger, those figures themselves. */
export function replay(moves: Iterable<LedgerMove>): YearTotals[] {
  const years = new Map<number, YearTotals>();
  for (const { year, kind, change, fromJuly = 0 } of moves) {
    const totals = years.get(year) ?? { year, pending: 0, pendingFromJuly: 0, used: 0, usedFromJuly: 0 };
    const { figure } = LEDGER_EFFECT[kind];
    totals[figure] -= change;
    totals[`${figure}FromJuly`] -= fromJuly;
    years.set(year, totals);
  }
  return [...years.values()];
}
