import {
  chargedIn,
  datesOfHalf,
  toDays,
  toTenths,
  yearsOf,
  type AccountYear,
  type Approved,
  type LeaveAccount,
  type Opening,
  type Span,
  type Tenths,
} from '@employee-records/core';
import type { Transaction } from '../database.js';

/** A ledger row that changed the days available, with its application's dates and terms. */
interface Move extends Span {
  applicationId: string;
  year: number;
  change: number;
  at: string;
  /** The application was rejected or deleted. */
  dropped: boolean;
  /** The stated years that hold a late change for this row. */
  lateIn: number[];
}

interface StoredOpening extends Opening {
  statedAt: string | null;
  /** When an earlier year's figure was last replaced. */
  earlierRestatedAt: string | null;
  storedLate: number | null;
}

interface Row extends LeaveAccount {
  employeeId: string;
  employeeCode: string;
  code: string;
  carriesForward: boolean;
  carryLimit: number | null;
  openings: StoredOpening[];
  moves: Move[];
}

const BATCH = 1000;
const list = (select: string) => `(select coalesce(json_agg(item), '[]') from (${select}) item)`;
const ofAccount = (row: string) => `(${row}.employee_id, ${row}.leave_type_code) = (e.id, t.code)`;

/** A different figure started its late changes from zero, so only those of the present one counted. */
const countedLate = `late_changes late join opening_balances stated using (employee_id, year, leave_type_code)
  where late.stated_at is not distinct from stated.stated_at`;

const accountsWithLateChanges = `
  select e.id as "employeeId", e.employee_code as "employeeCode", t.code,
    t.carries_forward is true as "carriesForward", t.carry_limit as "carryLimit",
    ${list(`
      select year, opening, as_on as "asOn", approved_before as "approvedBefore", stated_at as "statedAt",
        (select max(replaced_at) from opening_history h where ${ofAccount('h')} and h.year < o.year) as "earlierRestatedAt",
        (select sum(days) from ${countedLate} and ${ofAccount('late')} and late.year = o.year) as "storedLate"
      from opening_balances o where ${ofAccount('o')} order by year`)} as openings,
    ${list(`select date, days from leave_credits c where ${ofAccount('c')}`)} as credits,
    ${list(`
      select year, used, used_from_july as "usedFromJuly", pending, pending_from_july as "pendingFromJuly"
      from leave_usage u where ${ofAccount('u')}`)} as usage,
    ${list(`
      select a.id as "applicationId", l.year, l.change, l.at, a.status in ('rejected', 'deleted') as dropped,
        a.from_date as "fromDate", a.to_date as "toDate", a.half_day as "halfDay", a.free_dates as "freeDates",
        a.charge_rate as "chargeRate",
        array(
          select late.year from ${countedLate} and ${ofAccount('late')}
            and (late.application_id, late.at, sign(late.days)) = (a.id, l.at, sign(l.change))) as "lateIn"
      from balance_ledger l join applications a on a.id = l.application_id
      where ${ofAccount('l')} and (l.kind in ('reserve', 'restore') or a.status in ('rejected', 'deleted'))
      order by l.write_order`)} as moves
  from (select distinct employee_id, leave_type_code from ${countedLate}) account
  join employees e on e.id = account.employee_id join leave_types t on t.code = account.leave_type_code
  order by 2, 3`;

/** The used and pending days of the years before a figure, as they were without the moves made since. */
function baselineWithout(
  since: readonly Move[],
  { year: statedYear }: Opening,
  { usage, moves }: Row,
): Approved[] {
  const heldBy = new Map<string, Tenths>();
  const withJulyParts = moves.map((move) => {
    // Days go back from an application's end, so those that it holds beyond its first half's are July's.
    const fromJuly = (held: Tenths) => Math.max(held - chargedIn(move, datesOfHalf(move.year, 1)), 0);
    const key = `${move.applicationId} ${move.year}`;
    const before = heldBy.get(key) ?? 0;
    const after = before - toTenths(move.change);
    heldBy.set(key, after);
    return { move, taken: after - before, takenFromJuly: fromJuly(after) - fromJuly(before) };
  });
  return usage
    .filter(({ year }) => year < statedYear)
    .map(({ year, used, usedFromJuly, pending, pendingFromJuly }) => {
      const undone = withJulyParts.filter(({ move }) => move.year === year && since.includes(move));
      const less = (days: number, part: 'taken' | 'takenFromJuly') =>
        toDays(undone.reduce((rest, move) => rest - move[part], toTenths(days)));
      return {
        year,
        used: less(used + pending, 'taken'),
        usedFromJuly: less(usedFromJuly + pendingFromJuly, 'takenFromJuly'),
      };
    })
    .filter(({ used }) => used !== 0);
}

/**
 * The moves made since a figure was stated, and while its type carried. A move with no late change of its own was
 * either swallowed by the limit or made while the type did not carry, so there are two readings.
 */
function readingsOf({ year, statedAt, earlierRestatedAt }: StoredOpening, moves: readonly Move[]) {
  const first = moves.findIndex(({ lateIn }) => lateIn.includes(year));
  const later = first === -1 ? [] : moves.slice(first);
  // The ledger's clock need not be the database's, so its time is believed only between two of the database's.
  const isProvenLater = (move: Move) =>
    later.includes(move) ||
    (Date.parse(statedAt ?? '') < Date.parse(move.at) &&
      Date.parse(move.at) < Date.parse(earlierRestatedAt ?? ''));
  const traceless = moves.filter((move) => move.dropped && move.change < 0 && isProvenLater(move));
  const hasNoTrace = (move: Move) =>
    traceless.some(({ applicationId }) => applicationId === move.applicationId);
  return {
    swallowed: moves.filter((move) => hasNoTrace(move) || later.includes(move)),
    notCarrying: moves.filter((move) => hasNoTrace(move) || move.lateIn.includes(year)),
  };
}

/** Gives an opening the baseline that keeps its balance. Where none does, it had stray days, and this says so. */
function settle(opening: StoredOpening, row: Row): string | undefined {
  const stored = toTenths(opening.storedLate ?? 0);
  const { swallowed, notCarrying } = readingsOf(opening, row.moves);
  function settleOn(since: Move[]): AccountYear {
    opening.approvedBefore = baselineWithout(since, opening, row);
    const years = yearsOf({ ...row, credited: null }, row, opening.year);
    return years.find(({ year }) => year === opening.year) as AccountYear;
  }
  if ([swallowed, notCarrying].some((since) => settleOn(since).lateChange === stored)) return undefined;
  const { available, lateChange } = settleOn(swallowed);
  if (!row.carriesForward) return undefined;
  const [before, after] = [toDays(available - lateChange + stored), toDays(available)];
  return `${row.employeeCode} ${row.code} ${opening.year}: the days available change from ${before} to ${after}. The difference was left by the order in which earlier leave, figures and settings changed.`;
}

/** Turns the late changes that 0.2.0 stored into the baselines they are now derived from. Names any stray days. */
export async function settleLateChanges(transaction: Transaction): Promise<string[]> {
  const notices: string[] = [];
  await transaction.script(`
    create temporary table late_accounts on commit drop as
      select row_number() over () as place, * from (${accountsWithLateChanges}) account;
    create index on late_accounts (place);
    alter table opening_balances disable trigger complete_opening`);
  for (let done = 0, more = true; more; done += BATCH) {
    const rows = await transaction.query<Row>(
      'select * from late_accounts where place > $1 order by place limit $2',
      [done, BATCH],
    );
    const settled = [];
    for (const row of rows) {
      for (const opening of row.openings.filter(({ storedLate }) => storedLate !== null)) {
        const notice = settle(opening, row);
        if (notice) notices.push(notice);
        settled.push({
          id: row.employeeId,
          code: row.code,
          year: opening.year,
          baseline: opening.approvedBefore,
        });
      }
    }
    await transaction.query(
      `update opening_balances o set approved_before = nullif(s.baseline, '[]')
       from json_to_recordset($1::text::json) s (id uuid, code text, year int, baseline jsonb)
       where (o.employee_id, o.year, o.leave_type_code) = (s.id, s.year, s.code)`,
      [JSON.stringify(settled)],
    );
    more = rows.length === BATCH;
  }
  await transaction.script('alter table opening_balances enable trigger complete_opening');
  return notices;
}
