import { changeLanguage } from 'i18next';
import { datesOf, startingAt } from '../src/screens/service-book/entryText';
import { translated } from '../src/screens/service-book/translated';
import { wholeBook } from '../src/services/serviceBook';
import { startStrings } from '../src/strings';
import { bookEntry } from './support/book';

startStrings('en');

const entry = (title, details) =>
  `{"id":"${title}","employeeId":"e","section":"salary","title":"${title}","fromDate":null,"fromPrecision":"day","toDate":null,"toPrecision":"day","details":${details},"updatedAt":"2027-01-01T00:00:00.000Z"}`;
const read = (...entries) => wholeBook.read({ status: 200, text: `{"items":[${entries.join()}]}` });
const detailsOf = (json) => read(entry('Entry', json)).entries[0].details;

test('details keep their order and their spelling', () => {
  expect(
    detailsOf('{"Grade":"007","2019":1.50,"2018":12345678901234567890,"Paid":true,"__proto__":"x"}'),
  ).toEqual([
    ['Grade', '007'],
    ['2019', '1.50'],
    ['2018', '12345678901234567890'],
    ['Paid', 'true'],
    ['__proto__', 'x'],
  ]);
});

test('nulls, nested values and bare values stay readable', () => {
  expect(detailsOf('{"Spouse":null,"Nominees":["Asha",{"Name":"Ravi","Share":50}],"None":[]}')).toEqual([
    ['Spouse', null],
    ['Nominees', 'Asha\nName: Ravi\nShare: 50'],
    ['None', null],
  ]);
  expect(['null', '{}', '"A note"', '[1,2]'].map(detailsOf)).toEqual([
    [],
    [],
    [[null, 'A note']],
    [[null, '1\n2']],
  ]);
});

test.each([
  ['education', '2006', '2006', '2006'],
  ['education', '2006..2006', '2006', '2006'],
  ['education', '2003..2006', '2003 – 2006', '2003 – 2006'],
  ['education', '2003-07..2006', 'Jul 2003 – 2006', 'जुलाई 2003 – 2006'],
  ['education', '..2006-05', 'Until May 2006', 'मई 2006 तक'],
  ['service', '2011-08', 'From Aug 2011', 'अगस्त 2011 से'],
  ['service', '2011-08-19..2012-02', '19 Aug 2011 – Feb 2012', '19 अगस्त 2011 – फ़रवरी 2012'],
  ['leave', '2011-08-01..2011-08-31', '1–31 Aug 2011', '1–31 अगस्त 2011'],
])('%s dated %s is shown no more exactly than it is known', async (section, dates, english, hindi) => {
  const dated = bookEntry(section, 'Entry', dates);
  await changeLanguage('hi');
  expect(datesOf(dated)).toBe(hindi);
  await changeLanguage('en');
  expect(datesOf(dated)).toBe(english);
});

test('an entry keeps its mark when the book is written afresh, and not when it is corrected', () => {
  const markOf = (text) => read(text).entries[0].mark;
  const stored = entry('May', '{"Pay": 100}');
  expect(markOf(stored.replace('"id":"May"', '"id":"new"').replace('2027', '2028'))).toBe(markOf(stored));
  expect(markOf(stored.replace('100', '101'))).not.toBe(markOf(stored));
});

test('a section that starts at an entry hides only newer ones', () => {
  const section = [['New', '2020'], ['Old', '2010'], ['Wife'], ['Son']].map(([title, dates]) =>
    bookEntry('family', title, dates),
  );
  const from = (id) => startingAt(section, id).map(({ title }) => title);
  expect(from('Old')).toEqual(['Old', 'Wife', 'Son']);
  expect(from('Son')).toEqual(['Son', 'New', 'Old', 'Wife']);
  expect(from('Gone')).toEqual(['New', 'Old', 'Wife', 'Son']);
});

test("what the product wrote is read in Hindi, and an office's own words stay", async () => {
  const types = [{ name: 'Earned Leave', nameHi: 'अर्जित अवकाश' }];
  const shown = (...written) => {
    const { title, details } = translated(bookEntry(...written), types);
    return [title, ...details.flat()].join(' | ');
  };
  await changeLanguage('hi');
  expect(
    shown('leave', 'Earned Leave', '', {
      Days: '0',
      'Application number': 'L-4',
      Note: 'Cancelled. No day of it was taken.',
    }),
  ).toBe('अर्जित अवकाश | दिन | 0 | आवेदन संख्या | L-4 | टिप्पणी | रद्द। इसका कोई दिन नहीं लिया गया।');
  expect(shown('tour', 'Tour to Rohru', '', { 'Application number': 'T-1' })).toBe(
    'Rohru का दौरा | आवेदन संख्या | T-1',
  );
  expect(shown('leave', 'Earned Leave', '', { Days: '5' })).toBe('Earned Leave | Days | 5');
  await changeLanguage('en');
});
