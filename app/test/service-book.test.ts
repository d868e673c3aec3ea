import { indexBook, search, wordsIn } from '../src/screens/service-book/search';
import { wholeBook } from '../src/services/serviceBook';
import { startStrings } from '../src/strings';

startStrings('en');

const entry = (title, details, fromDate = null) =>
  `{"id":"${title}","employeeId":"e","section":"salary","title":"${title}","fromDate":${JSON.stringify(fromDate)},"toDate":null,"details":${details},"updatedAt":"2027-01-01T00:00:00.000Z"}`;
const read = (...entries) => wholeBook.read({ status: 200, text: `{"items":[${entries.join()}]}` });
const detailsOf = (json) => read(entry('Entry', json))[0].details;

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

const index = indexBook(
  read(
    entry('Arrears', '{"For":"Bonus","Net pay":"₹38,100"}', '2020-09-01'),
    entry('Bonus', '{"Order":"RD-B(2)-14/2016"}'),
    entry('रमेश चन्द', '{"ज़िला":"काँगड़ा","Course":"कम्प्यूटर","Officer":"D’Souza"}'),
  ),
);

test.each([
  ['BONUS', ['Bonus', 'Arrears']],
  ['38100', ['Arrears']],
  ['३८,१००', ['Arrears']],
  ['september 2020', ['Arrears']],
  ['b(2)-14', ['Bonus']],
  ['चंद', ['रमेश चन्द']],
  ['जिला कांगडा', ['रमेश चन्द']],
  ['कम', ['रमेश चन्द']],
  ["d'souza", ['रमेश चन्द']],
  ['bonus 1999', []],
  ['.*', []],
])('searching for %s', (query, titles) => {
  expect(search(index, wordsIn(query)).map(({ title }) => title)).toEqual(titles);
});
