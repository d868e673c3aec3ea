import { type DateRange, type IsoDate, plusDays } from '@employee-records/core';
import type { BookEntry } from '../../../store/service-book';
import { oneNasal, plain } from './text';

/**
 * What an entry puts in force: a `place` of work, a `post` with no word of where, a `rate` of pay from the
 * salary section, or a `raise` that the service history notes.
 */
export type Standing = 'place' | 'post' | 'rate' | 'raise';

const ENDED_BY: Record<Standing, Standing[]> = {
  place: ['place'],
  post: ['place', 'post'],
  rate: ['rate'],
  raise: ['rate', 'raise'],
};

const normal = (text: string) => oneNasal(plain(text));
const anyOf = (...patterns: string[]) => new RegExp(normal(patterns.join('|')));

const ONE_OFF = anyOf('arrear|bonus|advance|award|reimburs|encash', 'बकाया|एरियर|बोनस|अग्रिम|पुरस्कार|नकदीकरण');
const PAY = anyOf(String.raw`\b(pay|salary|scale|m?acp)\b|increment`, 'वेतन|वृद्धि');
const MOVE = anyOf(
  String.raw`\bpost(ed|ing)\b|transfer|deput(ed|ation)|repatriat`,
  'तैनात|पदस्थ|स्थानांतर|तबादला|प्रतिनियुक्ति',
);
const NEW_POST = anyOf('appoint|promot|join|revert', 'नियुक्त|पदोन्न|प्रोन्न|कार्यग्रहण|कार्यभार ग्रहण|पदावन');
const AT_A_PLACE = anyOf(String.raw`\b(at|in)\b|,`, ' में ');
const EVENT = anyOf(
  'verif|confirm|probation|regularis|regulariz|seniority|exam|option|nominat|commend|medal|penalt|censure|warning',
  'suspen|reinstat|(additional|dual) charge|reliev|retire|resign|leave|training',
  'सत्याप|स्थायीकरण|पुष्टि|परिवीक्षा|नियमित|वरिष्ठता|परीक्षा|विकल्प|नामांकन|प्रशस्ति|दंड|चेतावनी',
  'निलंब|बहाल|अतिरिक्त (प्रभार|कार्यभार)|कार्यमुक्त|सेवानिवृत|त्यागपत्र|अवकाश|प्रशिक्षण',
);
const PLACE_LABEL = anyOf(
  String.raw`\b(office|place|station|school|district|posted|posting)\b`,
  'कार्यालय|स्थान( |$)|विद्यालय|जिला|तैनाती',
);
const BASIC_PAY_LABEL = anyOf('basic', 'मूल');

const detailLabelled = ({ details }: BookEntry, label: RegExp) =>
  details.find(([text, value]) => value !== null && label.test(normal(text ?? '')));

/** What someone who asks about a date wants to read of an entry: the office, or the pay. */
export function keyDetail(entry: BookEntry, standing: Standing | undefined) {
  if (standing !== 'rate' && standing !== 'raise')
    return detailLabelled(entry, PLACE_LABEL) ?? (standing && entry.details[0]);
  return detailLabelled(entry, BASIC_PAY_LABEL) ?? detailLabelled(entry, PAY) ?? entry.details[0];
}

/** `unsure` is a bare title, which may as well be a town or a designation as an event. */
function readCareerEntry(entry: BookEntry): Standing | 'unsure' | undefined {
  const title = normal(entry.title);
  const namesPlace = detailLabelled(entry, PLACE_LABEL) !== undefined;
  const [pay, move, newPost, event] = [PAY, MOVE, NEW_POST, EVENT].map((words) => title.search(words));
  // The first such word decides: "Pay fixed on promotion" is about pay, and "Transferred after training" a move.
  const first = Math.min(...[pay, move, newPost, event].filter((at): at is number => at !== -1));
  if (first === event || ONE_OFF.test(title)) return undefined;
  if (first === pay) return 'raise';
  if (namesPlace || move !== -1) return 'place';
  if (first === newPost) return AT_A_PLACE.test(title) ? 'place' : 'post';
  return 'unsure';
}

/** Bare titles are postings in a book that writes its postings so: with no office beside them, and mostly bare. */
function readCareer(entries: readonly BookEntry[]): Map<BookEntry, Standing | undefined> {
  const read = entries.map((entry) => [entry, readCareerEntry(entry)] as const);
  const postings = read.filter(([, kind]) => kind === 'place' || kind === 'post');
  const bareArePostings =
    read.filter(([, kind]) => kind === 'unsure').length >= postings.length &&
    !postings.some(([entry]) => detailLabelled(entry, PLACE_LABEL));
  const bare = bareArePostings ? 'place' : undefined;
  return new Map(read.map(([entry, kind]) => [entry, kind === 'unsure' ? bare : kind]));
}

/** Some offices write postings only under Joining. */
export function standingsIn(book: readonly BookEntry[]): Map<BookEntry, Standing | undefined> {
  const section = (name: string) => book.filter((entry) => entry.section === name);
  const service = readCareer(section('service'));
  const hasPostings = [...service.values()].some((kind) => kind === 'place' || kind === 'post');
  const rates = section('salary').filter(({ title }) => !ONE_OFF.test(normal(title)));
  return new Map([
    ...service,
    ...(hasPostings ? [] : readCareer(section('joining'))),
    ...rates.map((entry) => [entry, 'rate'] as const),
  ]);
}

/** The dates that an entry may cover: one that only says 2006 could be of any day in it. */
function writtenDates({ fromDate, fromPrecision, toDate, toPrecision }: BookEntry): DateRange | undefined {
  if (fromDate && toDate) return { fromDate, toDate };
  const [date, precision] = fromDate ? [fromDate, fromPrecision] : [toDate, toPrecision];
  if (!date) return undefined;
  if (precision === 'day') return { fromDate: date, toDate: date };
  if (precision === 'month') return { fromDate: `${date.slice(0, 8)}01`, toDate: `${date.slice(0, 8)}31` };
  return { fromDate: `${date.slice(0, 5)}01-01`, toDate: `${date.slice(0, 5)}12-31` };
}

const STILL = '9999-12-31';

/** When an entry is in force. A posting or pay with no end date stands until the next of its kind begins. */
export function datesInForce(standings: Map<BookEntry, Standing | undefined>) {
  const starts: Record<Standing, IsoDate[]> = { place: [], post: [], rate: [], raise: [] };
  for (const [{ fromDate }, standing] of standings) if (standing && fromDate) starts[standing].push(fromDate);

  return (entry: BookEntry): DateRange | undefined => {
    const [written, standing] = [writtenDates(entry), standings.get(entry)];
    if (!written || !standing || entry.toDate) return written;
    let next = STILL;
    for (const kind of ENDED_BY[standing])
      for (const start of starts[kind]) if (start > written.fromDate && start < next) next = start;
    const lastDay = next === STILL ? STILL : plusDays(next, -1);
    return { fromDate: written.fromDate, toDate: lastDay > written.toDate ? lastDay : written.toDate };
  };
}
