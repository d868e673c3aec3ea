import { endOfMonth, endOfYear, formatISO, parseISO } from 'date-fns';

const precisionOf = (date) => ({ 4: 'year', 7: 'month' })[date.length] ?? 'day';
const END_OF = { year: endOfYear, month: endOfMonth, day: (day) => day };
const iso = (date) => formatISO(date, { representation: 'date' });

/** An entry as the app holds it. `dates` reads `2003-07..2006`, `2011-08-19` or `..2006-05`. */
export function bookEntry(section, title, dates = '', details = {}) {
  const [from, to = ''] = dates.split('..');
  return {
    id: title,
    section,
    title,
    fromDate: from ? iso(parseISO(from)) : null,
    fromPrecision: precisionOf(from),
    toDate: to ? iso(END_OF[precisionOf(to)](parseISO(to))) : null,
    toPrecision: precisionOf(to),
    details: Object.entries(details),
    updatedAt: '2027-01-01T00:00:00.000Z',
  };
}
