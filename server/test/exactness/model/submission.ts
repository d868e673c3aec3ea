// What an application would be charged, and the first rule that it breaks.
import { halfOf, tidy, type Account, type LeaveType, type Mark } from './account.js';
import { everyDate, fiveYearsAfter, turn, yearIn } from './calendar.js';
import { blocking, officerOf, total } from './register.js';
import type { Entry, Expected, Form, Member, Register } from './register.js';

export const refuse = (status: number, code: string, more = {}): Expected => ({
  status,
  body: { code, ...more },
});
export const refuseField = (field: string) => refuse(422, 'invalid', { fields: { [field]: String } });

function marksFor(register: Register, applicant: Member, form: Form, type?: LeaveType): Mark[] {
  return everyDate(form.fromDate, form.toDate).map((date) => {
    const free = type?.countsHolidays === false && register.isHoliday(applicant, date);
    const worth = free ? 0 : form.halfDay ? 0.5 : 1;
    const cost = type?.needsBalance ? worth * type.rate : 0;
    return { date, year: yearIn(date), worth, cost, state: 'reserved' };
  });
}

export function shortfall(account: Account, { rate }: LeaveType, marks: Mark[]) {
  const periodOf = ({ date, year }: Mark) => (account.isSplit(year) ? halfOf(date) : year);
  const charged = marks.filter(({ cost }) => cost > 0);
  for (const period of new Set(charged.map(periodOf))) {
    const own = charged.filter((mark) => periodOf(mark) === period);
    const [{ date, year }] = own;
    const met = charged.filter((mark) => mark.date < date);
    if (account.canMeet([...met, ...own])) continue;
    // Days that lapse belong to their own year, so only the short year's are counted.
    const earlier = met.filter((mark) => account.type.carries || mark.year === year);
    const days = tidy(total(earlier, 'cost') + account.usable(date, met));
    const available = rate > 1 ? Math.floor(days / rate) : days;
    const sentence = `Insufficient balance: ${available} ${available === 1 ? 'day' : 'days'} available.`;
    const detail = (given: string) => (given.startsWith(sentence) ? given : sentence);
    return refuse(422, 'insufficient-balance', { available, year, detail });
  }
}

function overlap(register: Register, applicant: Member, { fromDate, toDate }: Form) {
  const holders = new Map<string, Entry>();
  for (const entry of register.entriesOf(applicant)) {
    for (const { date } of blocking(entry)) holders.set(date, entry);
  }
  const holder = holders.get(everyDate(fromDate, toDate).find((date) => holders.has(date))!);
  if (!holder) return;
  const dates = blocking(holder).map(({ date }) => date);
  const conflict = { id: holder.id, status: holder.status, fromDate: dates[0], toDate: dates.at(-1) };
  return refuse(422, 'overlap', { conflict });
}

/** Leave that was sanctioned on paper may be of any age, length and type, and needs no officer. */
export function assess(register: Register, applicant: Member, form: Form, onPaper: boolean) {
  const { fromDate, toDate, halfDay } = form;
  const type = form.type ? register.type(form.type) : undefined;
  if (type?.offered === false && !onPaper) return refuseField('leaveTypeCode');
  if (toDate < fromDate) return refuseField('toDate');
  if (fromDate < turn(register.today, -30) && !onPaper) return refuseField('fromDate');
  if (toDate > fiveYearsAfter(register.today)) return refuseField('toDate');
  if (fromDate < (applicant.joinedOn ?? '')) return refuseField('fromDate');
  if (toDate > (applicant.leftOn ?? toDate)) return refuseField('toDate');
  if (halfDay && (!type!.halfDays || fromDate !== toDate)) return refuseField('halfDay');

  const marks = marksFor(register, applicant, form, type);
  if (total(marks) === 0) return refuseField('fromDate');
  if (!onPaper) {
    const maximum = type?.maximum ?? Infinity;
    if (total(marks) > maximum) return refuse(422, 'exceeds-maximum', { maximum });
    if (!officerOf(applicant)) {
      return refuse(422, 'no-reporting-officer', { detail: 'No reporting officer assigned.' });
    }
  }

  const account = type?.needsBalance ? register.account(applicant, type.chargedTo ?? type.code) : null;
  return (
    (account && shortfall(account, type!, marks)) ?? overlap(register, applicant, form) ?? { account, marks }
  );
}
