import { indexBook, matchingDetails, search } from '../src/screens/service-book/search';
import { termsIn } from '../src/screens/service-book/search/terms';
import { startStrings } from '../src/strings';
import { bookEntry as entry } from './support/book';

startStrings('en');

/** Entries newest first, as the server sends them; then each way of asking, and the titles found, in order. */
function finds(entries, cases) {
  const index = indexBook(entries);
  const each = cases.flatMap(([queries, titles]) => queries.split(' | ').map((query) => [query, titles]));
  test.each(each)('%s', (query, titles) => {
    const { found, dateOnly } = search(index, termsIn(query));
    const shown = found.map(({ entry }) => entry.title);
    expect(dateOnly && shown.length > 0 ? { dateOnly: shown } : shown).toEqual(titles);
  });
}

describe('words and amounts', () =>
  finds(
    [
      entry('salary', 'Arrears', '2020-09-01', { For: 'Bonus', 'Net pay': '₹1,38,100' }),
      entry('salary', 'Bonus'),
      entry('family', 'रमेश चन्द', '', { ज़िला: 'काँगड़ा', Course: 'कम्प्यूटर', Officer: 'D’Souza' }),
      entry('education', 'Diploma in Management'),
      entry('education', 'M.A.', '', { College: 'Sundernagar' }),
      entry('education', 'B.Sc. (Hons.)'),
      entry('education', 'BEd'),
      entry('education', 'बी॰ कॉम॰'),
    ],
    [
      ['BONUS', ['Bonus', 'Arrears']],
      ['138100 | १,३८,१०० | Rs. 138,100 | september | सितम्बर | 1 sep', ['Arrears']],
      ["चंद | जिला कांगडा | कम | कंप्यूटर | d'souza | परिवार", ['रमेश चन्द']],
      ['BSc | b.sc | B. Sc. | bsc(hons)', ['B.Sc. (Hons.)']],
      ['B.Ed.', ['BEd']],
      ['बीकॉम | बी.कॉम.', ['बी॰ कॉम॰']],
      ['MA', ['M.A.', 'Diploma in Management']],
      ['sunder nagar', ['M.A.']],
      ['bonus 1999 | arrears 2021 | b.*s$x | [a-z]+', []],
    ],
  ));

describe('a year', () =>
  finds(
    [
      entry('salary', 'Level 7', '2016-01-01..2021-12-31', { 'Basic pay': '₹44,900' }),
      entry('salary', 'Band 1', '2006-01-01..2015-12-31', { 'Pay scale': '₹5,200–20,200' }),
      entry('salary', 'Old slip', '2004-05-01..2004-05-31', { Basic: '₹12,000' }),
      entry('salary', 'Slip with rent', '2003-05-01..2003-05-31', { Rent: '₹2,000' }),
      entry('salary', 'First slip', '2000-05-01..2000-05-31', { Basic: '₹3,120' }),
      entry('education', 'Degree', '..1998'),
      entry('education', 'School', '', { 'Year of passing': '1993' }),
    ],
    [
      ['pay 2018 | pay 2020 | pay in 2018 | वेतन २०१८ | 2018 का वेतन | salary 2018-19', ['Level 7']],
      ['pay 2000', ['First slip', 'Slip with rent']],
      ['2015-16 | 2010–2017', ['Level 7', 'Band 1']],
      ['rent ₹2000 | rent 2,000', ['Slip with rent']],
      ['₹2018 | 2,018 | pay 2022', []],
      ['1998 | june 1998', ['Degree']],
      ['1993', ['School']],
    ],
  ));

describe('entries with no end date', () =>
  finds(
    [
      entry('service', 'Third increment', '2022-07-01'),
      entry('salary', 'Pay revised', '2022-01-01'),
      entry('service', 'Promoted', '2020-08-19', { Post: 'Assistant' }),
      entry('service', 'Second increment', '2017-07-01'),
      entry('salary', 'Bonus', '2017-03-01'),
      entry('training', 'Accounts course', '2017-02-01'),
      entry('service', 'First increment', '2016-07-01'),
      entry('salary', 'Pay fixed', '2016-01-01'),
      entry('salary', 'First pay', '2009-08-19'),
      entry('service', 'Appointed', '2009-08-19', { Post: 'Clerk' }),
    ],
    [
      ['pay 2018', ['Pay fixed']],
      ['2018', ['Second increment', 'Pay fixed', 'Appointed']],
      ['post 2020', ['Promoted', 'Appointed']],
      ['post 2025', ['Promoted']],
      ['2008', []],
    ],
  ));

describe('a day or a month', () =>
  finds(
    [
      entry('leave', 'Later', '2023-06-25..2023-06-26', { Days: '15' }),
      entry('joining', 'Joined', '2023-06-15'),
      entry('leave', 'Around', '2023-06-10..2023-06-20'),
      entry('family', 'Daughter', '', { Born: '15-06-2023' }),
      entry('family', 'Son', '', { Born: '5 अक्तूबर 2019' }),
    ],
    [
      [
        '15 Jun 2023 | 15/06/2023 | 15.06.2023 | 2023-06-15 | 15-6-23 | 15-Jun-2023 | 15th June, 2023 | ' +
          'June 15, 2023 | 15 जून 2023 | १५/०६/२०२३ | dated 15.6.2023 | दिनांक १५ जून २०२३',
        ['Joined', 'Daughter', 'Around'],
      ],
      ['5/6/2023 | 31/06/2023', []],
      ['05/10/2019 | 5 October 2019 | अक्टूबर 2019 | 10/2019', ['Son']],
      ['leave june 2023 | leave 06/2023 | अवकाश 2023-06', ['Later', 'Around']],
    ],
  ));

describe('an order number', () =>
  finds(
    [
      entry('leave', 'Longer', '2011-09-01', { Order: '412/2011' }),
      entry('leave', 'Filed', '2011-03-01', { Order: 'RD–B(2)–12/2011' }),
      entry('leave', 'Exact', '2011-01-05', { Order: '12/2011' }),
      entry('leave', 'Apart', '2010-01-05', { Days: '12', 2011: 'None', Ref: '4/12/20/11' }),
    ],
    [
      ['No. 412/2011 | No.412/2011 | order no 412-2011 | 412 / 2011 | आदेश संख्या ४१२/२०११', ['Longer']],
      ['12/2011', ['Exact', 'Filed', 'Longer']],
      ['rd-b(2)-12 | RD B2-12/2011', ['Filed']],
    ],
  ));

describe('what only looks like a date, or like pay', () =>
  finds(
    [
      entry('leave', 'Half Pay Leave', '2011-07-01..2011-07-05'),
      entry('salary', 'Band 2', '2006-01-01..2015-12-31'),
      entry('training', 'Course', '2005-01-05', { Order: '1-7/2011', Batch: '2011/12' }),
    ],
    [
      ['1-7/2011', ['Course']],
      ['2011/12', ['Course', 'Half Pay Leave', 'Band 2']],
      ['pay 2011', ['Band 2', 'Half Pay Leave']],
      ['half pay leave | half-pay', ['Half Pay Leave']],
    ],
  ));

describe.each([
  ['titled by their place alone', (place) => [place, {}]],
  ['titled as moves', (place) => [`Posted at ${place}`, {}]],
  ['titled by their designation', (place) => ['Clerk', { Office: place }]],
  ['in Hindi', (place) => [`${place} में स्थानान्तरण`, { कार्यालय: place }]],
])('postings with only a start date, %s', (_, write) => {
  const posting = (place, date) => {
    const [title, details] = write(place);
    return { ...entry('service', title, date, details), id: place };
  };
  const index = indexBook([
    posting('Una', '2016-05-02'),
    entry('service', 'सेवा सत्यापन', '2012-06-30', { कार्यालय: 'निदेशालय' }),
    entry('service', 'Service verified', '2012-03-31'),
    entry('service', 'Pay fixed on promotion', '2011-10-01'),
    entry('service', 'Promoted to Senior Clerk', '2011-09-01'),
    posting('Chamba', '2010-04-12'),
    posting('Solan', '2004-07-01'),
    posting('Kullu', '1998-08-03'),
  ]);
  const places = (query) => {
    const { found, dateOnly } = search(index, termsIn(query));
    return [found.map(({ entry }) => entry.id).filter((id) => !id.includes(' ')), dateOnly];
  };

  test.each(
    (
      'posted 15 August 2012 | 15 August 2012 | 2013 | posting 2012 | तैनाती 2012 | Chamba 2015 | ' +
      'Where was I posted in 2012? | 2012 में मेरी तैनाती कहाँ थी'
    ).split(' | '),
  )('%s finds Chamba', (query) => expect(places(query)).toEqual([['Chamba'], false]));

  test('a year of transfer finds both places, and a day only one', () => {
    expect(places('posted 2004')).toEqual([['Solan', 'Kullu'], false]);
    expect(places('posted 30/06/2004')).toEqual([['Kullu'], false]);
    expect(places('posted 01/07/2004')).toEqual([['Solan'], false]);
  });

  test('a place that was left is not in force, and the posting of that date comes first', () => {
    expect(places('Solan 2020')).toEqual([['Una'], true]);
    expect(search(index, termsIn('Solan 2012')).found[0].entry.id).toBe('Chamba');
  });
});

describe('an event that no list of words knows', () =>
  finds(
    [
      entry('service', 'Hindi typing test passed', '2011-01-10'),
      entry('service', 'Clerk', '2010-04-12', { Office: 'Chamba' }),
    ],
    [['posting 2012', ['Clerk']]],
  ));

describe('postings that are written only under Joining', () =>
  finds(
    [entry('joining', 'Joined at Una', '2016-05-02'), entry('joining', 'Joined at Solan', '2004-07-01')],
    [['posted 2012', ['Joined at Solan']]],
  ));

describe('pay that is written once a year', () =>
  finds(
    [
      entry('salary', '2010', '2010', { Basic: '₹14,200' }),
      entry('salary', 'एरियर', '2009-11-01', { राशि: '₹9,000' }),
      entry('salary', 'वर्ष 2009', '2009', { 'मूल वेतन': '₹13,800' }),
      entry('salary', 'Fixed', '2008', { Basic: '₹13,400' }),
      entry('service', 'Pay fixed', '2006-01-01'),
    ],
    [
      ['pay 2009 | salary 2009 | वेतन 2009 | 2009 का वेतन | what was my salary in 2009', ['वर्ष 2009', 'एरियर']],
      ['salary december 2009', ['वर्ष 2009']],
      ['वेतन 2007 | salary 2007', ['Pay fixed']],
      ['pay 2015', ['2010']],
    ],
  ));

test('a result shows the details that fit best, and for a date the office or the pay', () => {
  const [slip, posting] = indexBook([
    entry('salary', 'May', '2012-05', { Tax: '2', 'Basic pay': '1', 'Net pay': '3' }),
    entry('service', 'Clerk', '2010-04-12', { 'Order number': '7', Office: 'Chamba' }),
  ]);
  const shown = (indexed, query) => matchingDetails(indexed, termsIn(query)).map(([label]) => label);
  expect(shown(slip, 'net pay')).toEqual(['Net pay', 'Basic pay']);
  expect(shown(slip, '2012')).toEqual(['Basic pay']);
  expect(shown(posting, '2012')).toEqual(['Office']);
});
