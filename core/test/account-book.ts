import { balanceIn, balancesFrom, EMPTY_ACCOUNT, movesFor, replay, toDays, withOpening } from '../src';
import { earned } from './support';

export const halfYearly: any = {
  ...earned,
  carriesForward: true,
  carryingSaid: true,
  carryLimit: 300,
  credited: 'half-yearly',
};

/** One person's account, changed step by step as the server would store it. */
export function book(type = halfYearly) {
  const leave: any[] = [];
  function takeLeave(fromDate, toDate, kind) {
    leave.push({ fromDate, toDate, kind });
    return recount();
  }
  function recount() {
    const usage = replay(leave.flatMap((span) => movesFor(span, [span.kind]))).map(
      ({ year, ...figures }) => ({
        year,
        ...Object.fromEntries(Object.entries(figures).map(([name, tenths]) => [name, toDays(tenths)])),
      }),
    );
    self.account = { ...self.account, usage };
    return self;
  }
  const self: any = {
    account: EMPTY_ACCOUNT,
    state(year, opening, asOn = `${year}-01-01`) {
      self.account = withOpening(self.account, year, { opening, asOn });
      return self;
    },
    credit(date, days) {
      self.account = { ...self.account, credits: [...self.account.credits, { date, days }] };
      return self;
    },
    apply: (fromDate, toDate) => takeLeave(fromDate, toDate, 'reserve'),
    approve: (fromDate, toDate) => takeLeave(fromDate, toDate, 'debit'),
    /** Rejects or deletes a pending leave. */
    drop(fromDate) {
      leave.splice(
        leave.findIndex((span) => span.fromDate === fromDate && span.kind === 'reserve'),
        1,
      );
      return recount();
    },
    balances: () => balancesFrom(type, self.account, 2027),
    balance: (year) => balanceIn(year, type, self.account),
    available: (year) => self.balance(year).available,
    inFull: () => ({ ...self.account, withdrawn: [], taken: leave.filter(({ kind }) => kind === 'debit') }),
  };
  return self;
}
