import { message, type Cause } from '@employee-records/core/import-messages';
import { LARGEST_CREDIT, type CreditBasis } from '@employee-records/core/office';
import { CLERK_ID } from '../clerk-limits.js';
import { creditsOverTheLimit, secondYears } from '../leave-types/not-said.js';
import { hasOwnBalance } from '../leave-types/plan.js';
import { LIMITS } from '../limits.js';
import { mayOverwrite, notePeople, reportRows, type Load } from '../load.js';
import { figureHolds } from './entitlement.js';

interface Offence {
  employee: string;
  type: string;
  detail: string;
}

interface Rule {
  name: string;
  column: 'leave_type' | 'date' | 'days';
  /** SQL for the `id` of each row of `planned_credits` that breaks it, and a detail for the sentence. */
  offenders(load: Load): string | null | Promise<string | null>;
  explain(offence: Offence): Cause;
  /** An order for many leaves these people out on this basis, where a file or an order for one is refused. */
  leavesOut?(load: Load): CreditBasis | undefined;
}

const withTypes = 'planned_credits p join known_leave_types t on t.code = p.leave_type_code';
const sameAccount = (row: string) =>
  `(${row}.employee_id, ${row}.leave_type_code) = (p.employee_id, p.leave_type_code)`;

/** The stated figures as the import leaves them. Each arm is joined by itself, so that it can go by an index. */
const withFigures = (columns: string, condition: string, joins = '') => `
  select ${columns} from ${withTypes} join planned_openings o on ${sameAccount('o')} ${joins}
  where o.opening is not null and ${condition}
  union all
  select ${columns} from ${withTypes} join opening_balances o on ${sameAccount('o')} ${joins}
  where ${condition} and not exists (select from planned_openings r where ${sameAccount('r')} and r.year = o.year)`;

/** The desk previews every balance that it changes, so its own answer is asked for only by the rules below. */
const isAnswered = (load: Load) => (load.options.order ? load.options.order.overwrite : mayOverwrite(load));

const differs: Rule = {
  name: 'credit-differs',
  column: 'days',
  offenders: () => 'select id, trim_scale(stored) from planned_credits where stored is not null',
  explain: ({ detail }) => message('credit-differs', { days: detail }),
};

const enteredAgainByFile: Rule = {
  name: 'credit-was-withdrawn',
  column: 'days',
  offenders: ({ options }) =>
    options.order ? null : 'select id, null from planned_credits where stored_number is not null',
  explain: () => message('credit-was-withdrawn'),
};

const tooManyDays: Rule = {
  name: 'many-days',
  column: 'days',
  offenders: () => `select id, null from planned_credits where abs(days) > ${LARGEST_CREDIT}`,
  explain: () => message('many-days', { limit: LARGEST_CREDIT }),
};

const farAhead: Rule = {
  name: 'far-ahead',
  column: 'date',
  offenders: ({ options }) =>
    `select id, null from planned_credits where year > ${options.thisYear + LIMITS.yearsAhead}`,
  explain: () => message('far-ahead', { limit: LIMITS.yearsAhead }),
};

const noOwnBalance: Rule = {
  name: 'no-own-balance',
  column: 'leave_type',
  offenders: () => `select p.id, null from ${withTypes} where not ${hasOwnBalance('t')}`,
  explain: ({ type }) => message('no-own-balance', { type }),
};

const beforeStatedYear: Rule = {
  name: 'credit-before-stated',
  column: 'date',
  offenders: () => withFigures('p.id, o.year', 't.carries_forward and o.year > p.year'),
  explain: ({ detail }) => message('credit-before-stated', { year: detail }),
  leavesOut: ({ options }) => (options.order?.type.credited ? 'held' : undefined),
};

const carryingNotSaid: Rule = {
  name: 'carrying-not-said',
  column: 'date',
  async offenders(load) {
    const years = await secondYears(load);
    return (
      years &&
      `select id, null from planned_credits join (${years}) second using (employee_id, leave_type_code, year)`
    );
  },
  explain: ({ employee, type }) => message('carrying-not-said', { employee, type }),
  leavesOut: () => 'carrying-not-said',
};

const creditedNotSaid: Rule = {
  name: 'credited-not-said',
  column: 'date',
  offenders: creditsOverTheLimit,
  explain: ({ employee, type }) => message('credited-not-said', { employee, type }),
  leavesOut: () => 'credited-not-said',
};

const heldByFigure: Rule = {
  name: 'credit-held',
  column: 'date',
  offenders(load) {
    const { order } = load.options;
    if (!order?.forMany && isAnswered(load)) return null;
    const joinedOn = 'case when planned.id is null then e.joined_on else planned.joined_on end';
    const chosen = `exists (select from proposed_credits c
      where c.employee_id = p.employee_id and c.chosen is not null and c.employee_id <> ${CLERK_ID})`;
    return withFigures(
      'p.id, o.as_on',
      `t.credited is not null and ${figureHolds('p.date', joinedOn)} ${order ? `and not ${chosen}` : ''}`,
      `left join reachable_employees e on e.id = p.employee_id
       left join planned_employees planned on planned.id = p.employee_id`,
    );
  },
  explain: ({ employee, type, detail }) => message('credit-held', { employee, type, asOn: detail }),
  leavesOut: () => 'held',
};

/** One order may well give both halves of a year. */
const onAnotherDate = `${sameAccount('c')} and date_part('year', c.date) = p.year and c.date <> p.date
  and (least(c.date, p.date), greatest(c.date, p.date)) <> (make_date(p.year, 1, 1), make_date(p.year, 7, 1))`;

/** Keeps a join with the whole table from going through every earlier year's credits. */
const fromFirstYear = `c.date >= (select make_date(min(year), 1, 1) from planned_credits)
  and c.leave_type_code = any(array(select distinct leave_type_code from planned_credits))`;

const enteredOnAnotherDate: Rule = {
  name: 'order-on-other-date',
  column: 'date',
  offenders: (load) =>
    isAnswered(load)
      ? null
      : `select p.id, c.date from planned_credits p join standing_credits c on ${onAnotherDate}
         where c.counted_days is not null and order_key(c.order_number) = p.key_order and ${fromFirstYear}
         union all
         select p.id, c.date from planned_credits p join planned_credits c on ${onAnotherDate}
         where c.key_order = p.key_order and c.place < p.place`,
  explain: ({ employee, detail }) => message('order-on-other-date', { employee, date: detail }),
};

/** A row is told of the first that it breaks. */
const RULES = [
  differs,
  enteredAgainByFile,
  tooManyDays,
  farAhead,
  noOwnBalance,
  beforeStatedYear,
  carryingNotSaid,
  creditedNotSaid,
  heldByFigure,
  enteredOnAnotherDate,
];

/** Moves rows out of the plan, into `set_aside_credits`. Tells whether there were any. */
export async function setAside(load: Load, reason: string, rows: string): Promise<boolean> {
  const [moved] = await load.transaction.query<{ count: number }>(
    `with found as (select id, max(detail::text) as detail from (${rows}) found (id, detail) group by 1),
     gone as (delete from planned_credits p using found where found.id = p.id returning p.*, detail),
     kept as (insert into set_aside_credits select *, $1 from gone returning id)
     select count(*) from kept`,
    [reason],
  );
  return Boolean(moved?.count);
}

/** A file that repeats a withdrawn credit changes nothing. Only the desk enters it again, when told to. */
async function passOverWithdrawn(load: Load): Promise<void> {
  const { order } = load.options;
  const struckOut = `exists (
    select from withdrawn_credits w
    where ${sameAccount('w')} and (w.date, w.order_number, w.days) = (p.date, p.stored_number, p.days))`;
  const condition = order ? `stored is null and ${!order.enterAgain}` : struckOut;
  const rows = `select id, null from planned_credits p where stored_number is not null and ${condition}`;
  if ((await setAside(load, 'withdrawn', rows)) && !order) {
    const named = `select employee_code || ' (' || order_number || ')' from set_aside_credits`;
    await notePeople(load, 'withdrawn-credits', named);
  }
}

const SHOWN = { leave_type: 'leave_type_code', date: 'date::text', days: 'trim_scale(days)::text' };

/** Leaves in `planned_credits` only the rows that break no rule. */
export async function applyRules(load: Load): Promise<void> {
  await load.transaction.script(
    'create temp table set_aside_credits (like planned_credits, detail text, reason text) on commit drop',
  );
  await passOverWithdrawn(load);
  for (const { name, column, offenders, explain, leavesOut } of RULES) {
    const rows = await offenders(load);
    const basis = load.options.order?.forMany ? leavesOut?.(load) : undefined;
    if (rows === null || !(await setAside(load, basis ?? name, rows)) || basis) continue;
    await reportRows<Offence>(
      load,
      column,
      `select place, ${SHOWN[column]} as value, employee_code as employee, leave_type_code as type, detail
       from set_aside_credits where reason = '${name}'`,
      explain,
    );
  }
}
