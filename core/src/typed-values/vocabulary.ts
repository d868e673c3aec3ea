/** The words that offices use for values, in English and Hindi. Case, spaces and punctuation never matter. */
import type { Section } from '../vocabulary';

export const list = (words: string) => words.split(',').map((word) => word.trim());

/** Every way to follow a word of the first list with one of the second. A list may hold an empty word. */
export const pairs = (first: string, second: string) =>
  list(first).flatMap((start) => list(second).map((end) => `${start} ${end}`));

export const NOTHING = list(
  `NA, nil, null, none, not applicable, not available, लागू नहीं, उपलब्ध नहीं, कोई नहीं, निरंक`,
);
export const NO_CODE_YET = list(
  'awaited, not allotted, not generated, applied for, pending, TBD, new, contract, outsourced, नया, संविदा, प्रतीक्षित, आवंटित नहीं',
);
export const NO_LIMIT = list('no limit, unlimited, कोई सीमा नहीं, असीमित');
export const EVERY_OFFICE = list('all, all offices, everyone, सभी, सभी कार्यालय, समस्त');
export const ZERO = list('nil, zero, शून्य, निरंक, निल');
export const REMOVE = list('remove, हटाएँ, हटायें');
export const DAY_UNITS = list('days, day, दिन, दिवस');

export const YES = list('yes, y, true, t, 1, हाँ, हा, जी हाँ');
export const NO = list('no, n, false, f, 0, नहीं, नही');
export const SERVING = list('active, working, serving, in service, सक्रिय, कार्यरत, सेवारत');
export const LEFT =
  list(`inactive, not active, left, retired, superannuated, resigned, terminated, dismissed, deceased,
  expired, निष्क्रिय, सेवानिवृत्त, त्यागपत्र, मृत, दिवंगत`);

export const NO_END =
  list(`till date, to date, up to date, till now, till today, present, till present, at present, current,
  continuing, continue, continued, contd, ongoing, onwards, अब तक, अभी तक, आज तक, वर्तमान, वर्तमान तक, अद्यतन, जारी, निरंतर`);

/** What databases write for no date. */
export const EMPTY_DATES = list(
  '0000-00-00, 0001-01-01, 1899-12-30, 1900-01-00, 1900-01-01, 4712-12-31, 9999-01-01, 9999-12-31',
);

/** A month may be cut short, to three letters or more. */
export const MONTHS = [
  'january, जनवरी',
  'february, फरवरी',
  'march, मार्च',
  'april, अप्रैल, अप्रेल',
  'may, मई',
  'june, जून',
  'july, जुलाई',
  'august, अगस्त',
  'september, सितंबर, सितम्बर',
  'october, अक्टूबर, अक्तूबर',
  'november, नवंबर, नवम्बर',
  'december, दिसंबर, दिसम्बर',
].map(list);

export const WEEKDAYS = [
  'sunday, sundays, sun, रविवार, इतवार',
  'monday, mondays, mon, सोमवार',
  'tuesday, tuesdays, tue, मंगलवार',
  'wednesday, wednesdays, wed, बुधवार',
  'thursday, thursdays, thu, गुरुवार, बृहस्पतिवार',
  'friday, fridays, fri, शुक्रवार',
  'saturday, saturdays, sat, शनिवार',
].map(list);

/** Every week, and then the first to the fifth of a month. */
export const WEEKS = [
  '',
  '1st, first, पहला, प्रथम',
  '2nd, second, दूसरा, द्वितीय',
  '3rd, third, तीसरा, तृतीय',
  '4th, fourth, चौथा, चतुर्थ',
  '5th, fifth, पाँचवाँ, पंचम',
].map((week) => pairs(', every, all, हर, प्रत्येक', week));

export const SECTION_NAMES: Record<Section, string[]> = {
  personal: list('personal details, personal information, व्यक्तिगत, व्यक्तिगत विवरण'),
  education: list('qualification, educational qualification, शिक्षा, शैक्षिक योग्यता, शैक्षणिक योग्यता'),
  family: list('family details, परिवार, पारिवारिक विवरण'),
  training: list('training details, प्रशिक्षण'),
  joining: list('joining details, कार्यग्रहण, कार्यभार ग्रहण, नियुक्ति'),
  leave: list('leave history, अवकाश, अवकाश विवरण, अवकाश इतिहास'),
  tour: list('tour history, दौरा, दौरे, दौरा विवरण, दौरा इतिहास'),
  salary: list('pay, salary details, वेतन, वेतन विवरण'),
  service: list('service history, सेवा, सेवा विवरण, सेवा इतिहास'),
};
