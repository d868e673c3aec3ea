/** The words by which a title, a group heading or a remark says something of its rows. */
import { list, MONTHS, pairs, WEEKDAYS } from '@employee-records/core/typed-values';

export const CLOSED = list(
  'gazetted, public, general, national, closed, compulsory, full day, GH, G.H., राजपत्रित, सार्वजनिक, सामान्य, राष्ट्रीय, बंद',
);

export const OPEN = [
  ...list(`restricted, optional, RH, R.H., R/H, forenoon, afternoon, working day, निर्बंधित, निर्बन्धित, प्रतिबंधित,
    प्रतिबन्धित, ऐच्छिक, वैकल्पिक, सीमित, पूर्वाह्न, अपराह्न, कार्य दिवस`),
  ...pairs('half, ½, 1/2', 'day, days, holiday, holidays'),
  ...list(
    'half-day, half-days, half-holiday, half-holidays, आधा दिन, आधे दिन, अर्ध दिवस, अर्द्ध दिवस, अर्धदिवसीय',
  ),
];

/** The day may be a holiday for some people, or for some hours. */
export const FOR_SOME =
  list(`only, except, not, non, half, after, till, local, sectional, bank, banks, women, ladies,
  vacation, floating, flexi, flexible, discretionary, elective, voluntary, limited, partial, pm, p.m., noon, A/N, F/N,
  स्वैच्छिक, आंशिक, अर्ध, अर्द्ध, अर्धावकाश, दोपहर, बजे, केवल, स्थानीय, बैंक, महिला, महिलाओं, आधा, आधे, बाद`);

/** These say nothing either way. */
export const FILLERS = [
  ...list(`holiday, holidays, list, of, the, a, for, on, falls, falling, year, weekly, off, office, offices, all,
    contd, अवकाश, छुट्टी, छुट्टियाँ, सूची, की, वर्ष, साप्ताहिक, कार्यालय`),
  ...MONTHS.flat(),
  ...WEEKDAYS.flat(),
];

export const HAS_LEFT =
  list(`retired, retd, retirees, pensioners, superannuated, resigned, terminated, dismissed,
  deceased, expired, died, left service, ex-employees, former employees, सेवानिवृत्त, सेवा निवृत्त, त्यागपत्र, मृत, दिवंगत`);
