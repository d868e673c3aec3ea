import { type Period, periodIn } from './periods';
import { oneNasal, plain, spaced } from './text';

/** One word, number or date of a search. */
export interface Term {
  /** As a word of its own. */
  exact: RegExp;
  /** Between any punctuation. */
  whole: RegExp;
  /** Anywhere. A year has none, so it is never found in the middle of an amount. */
  partial?: RegExp;
  period?: Period;
}

/** Said around a number or a date, and seldom written in the record as they are typed. */
const FILLERS = new RegExp(
  oneNasal(
    ' ((order )?(no|number)|(आदेश )?(संख्या|सं|क्रमांक|क्र|नंबर|नं)|rs|रु|dated|dt|दिनांक|year|वर्ष|साल|in|on|of|for|' +
      'during|at|what|was|i|my|the|में|का|की|के|को|मैं|मेरा|मेरी|था|थी|क्या|कितना|कितनी)(/|(?=[ \\d]))',
  ),
  'g',
);

/** Any word of a line finds what the others do. */
const SYNONYMS = [
  'pay salary वेतन तनख्वाह सैलरी vetan',
  'posting posted तैनाती तैनात पदस्थापना पदस्थापन पदस्थ पोस्टिंग postings where कहां tainati',
  'transfer transferred स्थानांतरण स्थानांतरित तबादला ट्रांसफर',
  'promotion promoted पदोन्नति पदोन्नत प्रोन्नति प्रमोशन',
].map((line) => oneNasal(line).split(' '));

/** Amounts and order numbers that only look like a year or a day: ₹2000, 2,000 and 1-7/2011. */
const NOT_A_DATE = /(?:₹|\brs|रु)\.? *\d{4}|\d,\d{3}|\d+[-–]\d+\/\d+/g;

const LONGEST_DATE = 3;

const isNumber = (part = '') => /^\d/.test(part);

function patternsOf(text: string): Record<'exact' | 'whole' | 'partial', string> {
  const parts = text.match(/\d+|[^\d /]+/g) ?? [];
  const joined = (spell: (part: string) => string) =>
    parts
      .map((part, index) => {
        if (index === 0) return spell(part);
        return (isNumber(part) && isNumber(parts[index - 1]) ? '[ /]' : '[ /]?') + spell(part);
      })
      .join('');
  // A whole word may be written with stops or spaces, as BSc is, and a whole number with zeros in front.
  const loose = joined((part) =>
    isNumber(part) ? part.replace(/^0*(?=\d)/, '0*') : [...part].join('[ /]?'),
  );
  const edge = (part?: string) => (isNumber(part) ? '\\D' : '[ /\\d]');
  return {
    exact: ` ${loose} `,
    whole: edge(parts[0]) + loose + edge(parts.at(-1)),
    partial: joined((part) => part),
  };
}

function termOf(text: string, period?: Period): Term {
  const patterns = (SYNONYMS.find((words) => words.includes(text)) ?? [text]).map(patternsOf);
  const anyAs = (fit: keyof (typeof patterns)[number]) =>
    new RegExp(patterns.map((pattern) => pattern[fit]).join('|'));
  return {
    exact: anyAs('exact'),
    whole: anyAs('whole'),
    partial: period && period.unit !== 'month' ? undefined : anyAs('partial'),
    period,
  };
}

export function termsIn(query: string): Term[] {
  const notDates = (plain(query).match(NOT_A_DATE) ?? []).map((text) => spaced(text).replace(/^\D+| $/g, ''));
  const typed = oneNasal(spaced(query));
  const words = (/\d/.test(typed) ? typed.replace(FILLERS, ' ') : typed).split(' ').filter(Boolean);

  const terms: Term[] = [];
  while (words.length > 0) {
    let length = LONGEST_DATE;
    while (length > 1 && !periodIn(words.slice(0, length).join(' '))) length--;
    const text = words.splice(0, length).join(' ');
    terms.push(termOf(text, notDates.includes(text) ? undefined : periodIn(text)));
  }
  return terms;
}
