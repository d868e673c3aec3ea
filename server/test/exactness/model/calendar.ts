// A wall calendar: it turns one page at a time, and has no date arithmetic in common with the product.

const twoDigits = (number: number) => String(number).padStart(2, '0');
const write = (year: number, month: number, day: number) => `${year}-${twoDigits(month)}-${twoDigits(day)}`;

function daysIn(year: number, month: number) {
  const leap = year % 400 === 0 || (year % 4 === 0 && year % 100 !== 0);
  return [31, leap ? 29 : 28, 31, 30, 31, 30, 31, 31, 30, 31, 30, 31][month - 1];
}

function dayAfter(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  if (day < daysIn(year, month)) return write(year, month, day + 1);
  return month < 12 ? write(year, month + 1, 1) : write(year + 1, 1, 1);
}

function dayBefore(date: string) {
  const [year, month, day] = date.split('-').map(Number);
  if (day > 1) return write(year, month, day - 1);
  return month > 1 ? write(year, month - 1, daysIn(year, month - 1)) : write(year - 1, 12, 31);
}

export function turn(date: string, pages: number) {
  for (let page = 0; page < Math.abs(pages); page++) date = pages > 0 ? dayAfter(date) : dayBefore(date);
  return date;
}

export function everyDate(first: string, last: string) {
  const dates = [];
  for (let date = first; date <= last; date = dayAfter(date)) dates.push(date);
  return dates;
}

export const yearIn = (date: string) => Number(date.split('-')[0]);

/** The same day five years on, or 28 February for a 29th. */
export const fiveYearsAfter = (date: string) =>
  `${yearIn(date) + 5}${date.slice(4).replace('02-29', '02-28')}`;

const kolkata = new Intl.DateTimeFormat('sv', { timeZone: 'Asia/Kolkata' });
export const dateAt = (time: number) => kolkata.format(time);
export const startOf = (date: string) => Date.parse(`${date}T00:00:00+05:30`);

const weekdays = new Intl.DateTimeFormat('en', { weekday: 'long', timeZone: 'UTC' });

/** The ways in which a holiday list can name a date: `2027-03-13`, `Saturday`, `2nd Saturday`. */
export function namesOf(date: string) {
  const weekday = weekdays.format(Date.parse(date));
  const week = ['1st', '2nd', '3rd', '4th', '5th'][Math.floor((Number(date.slice(8)) - 1) / 7)];
  return [date, weekday, `${week} ${weekday}`];
}
