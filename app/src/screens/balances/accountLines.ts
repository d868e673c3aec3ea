import { datesOfHalf, daysBetween, type Statement, type StatementItem, yearOf } from '@employee-records/core';
import { t } from 'i18next';
import { dateText, figureText, leaveTypeText, rangeText } from '../../strings/format';
import { present } from './explain';

/** A line of the leave account, as the paper and the desk show it. */
export interface AccountLine {
  date: string;
  title: string;
  notes: string[];
  /** The order, or the application. */
  reference: string;
  added: string;
  taken: string;
  balance: string;
  withdrawn: boolean;
}

export interface AccountPeriod {
  title: string;
  broughtForward: string;
  lines: AccountLine[];
}

const takenAsText = ({ takenAs }: Pick<StatementItem, 'takenAs'>) =>
  takenAs && t('ledger.takenAs', { type: leaveTypeText(takenAs), count: takenAs.chargeRate });

function titleOf(item: StatementItem, { today, leaveType }: Statement): string {
  const { kind, date, days, figure, toDate } = item;
  switch (kind) {
    case 'stated':
      return t('leaveAccount.stated', { figure: figureText(figure ?? 0) });
    case 'credit':
    case 'withdrawn':
      return t((figure ?? days) < 0 ? 'ledger.deduction' : 'ledger.credit');
    case 'leave':
      return t('ledger.forDates', { dates: rangeText({ fromDate: date, toDate: toDate ?? date }) });
    case 'lapsed': {
      const cause = leaveType.carriesForward ? 'aboveLimit' : 'atYearEnd';
      return t(`leaveAccount.${date < today ? 'lapsed' : 'willLapse'}.${cause}`, {
        limit: leaveType.carryLimit,
      });
    }
    case 'late_change':
      return t('ledger.late_change');
    default:
      return t(`leaveAccount.${kind}`);
  }
}

function lineOf(item: StatementItem, statement: Statement): AccountLine {
  const { kind, date, days, balance, figure, asOn, number, orderNumber, note } = item;
  const withdrawn = kind === 'withdrawn';
  const shown = withdrawn ? (figure ?? 0) : days;
  const replaced = kind === 'stated' ? daysBetween(balance, days) : 0;
  return {
    date: dateText(date),
    title: titleOf(item, statement),
    notes: present([
      asOn && t('leaveAccount.asOn', { date: dateText(asOn) }),
      replaced !== 0 && t('leaveAccount.replaces', { figure: figureText(replaced) }),
      takenAsText(item),
      withdrawn ? t('ledger.withdrawn', { reason: note }) : note,
    ]),
    reference: present([number, orderNumber]).join(', '),
    added: shown > 0 ? String(shown) : '',
    taken: shown < 0 ? String(-shown) : '',
    balance: figureText(balance),
    withdrawn,
  };
}

/** The years, or half-years, in which something was entered. */
export function periodsOf(statement: Statement): AccountPeriod[] {
  const periods: AccountPeriod[] = [];
  for (const item of statement.items) {
    const year = yearOf(item.date);
    const title = item.half ? rangeText(datesOfHalf(year, item.half)) : String(year);
    if (periods[periods.length - 1]?.title !== title)
      periods.push({ title, broughtForward: figureText(daysBetween(item.balance, item.days)), lines: [] });
    periods[periods.length - 1]?.lines.push(lineOf(item, statement));
  }
  return periods;
}

export const pendingLines = ({ pending }: Statement) =>
  pending.map((leave) => ({
    reference: leave.number,
    title: present([t('ledger.forDates', { dates: rangeText(leave) }), takenAsText(leave)]).join('. '),
    days: String(leave.days),
  }));

/** What the account comes to, with pending leave counted. */
export const closingLines = ({ balances, pending }: Statement): string[] =>
  balances.map(({ year, available }) =>
    t(pending.length > 0 ? 'leaveAccount.availableAfterPending' : 'leaveAccount.available', {
      year,
      figure: figureText(available),
    }),
  );
