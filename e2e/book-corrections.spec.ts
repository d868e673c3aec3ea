import { Desk } from './support/desk.js';
import { axeFindings, clippedText } from './support/inspect.js';
import { setPhoneLanguage } from './support/languages.js';
import type { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';

const CLERK = '100007';
const OTHER_DETAILS = Array.from({ length: 15 }, (_, index) => [`Detail ${index + 1}`, `value ${index + 1}`]);

async function openDesk({ page, origin }: Phone) {
  const desk = new Desk(page, origin);
  await page.setViewportSize({ width: 1366, height: 768 });
  await desk.signIn(CLERK);
  await desk.tap(/^Office desk/);
  return desk;
}

const WORDS = {
  book: [/^Service Book/, /^सेवा पुस्तिका/],
  report: ['Report a mistake', 'गलती बताएँ'],
  flag: ['Report a mistake in Personal details', 'Personal details में गलती बताएँ'],
  note: [/^What is wrong/, /^क्या गलत है/],
  send: ['Send report', 'सूचना भेजें'],
  reported: ['Mistake reported', 'गलती की सूचना भेजी गई'],
  correct: ['Correct', 'सुधारें'],
  reason: [/^Reason/, /^कारण/],
  preview: ['Preview', 'पूर्वावलोकन'],
  confirm: ['Confirm', 'पुष्टि करें'],
  before: ['Before: 12 Apr 1973', 'पहले: 12 Apr 1973'],
  answerNews: [/^The office has answered/, /^कार्यालय ने आपकी सूचना/],
  entryNews: [/^Your service book has 1 new/, /^आपकी सेवा पुस्तिका में 1/],
  outcome: ['Book corrected', 'पुस्तिका सुधारी गई'],
  mark: ['Newly corrected', 'हाल में सुधारी गई'],
  history: [/See what it said before$/, /पहले का लेख देखें$/],
  by: [/^By \w/, / द्वारा$/],
};

for (const [column, [language, width]] of (
  [
    ['en', 360],
    ['hi', 320],
  ] as const
).entries()) {
  const words = Object.fromEntries(Object.entries(WORDS).map(([key, both]) => [key, both[column]]));

  test(`a wrong date of birth is reported, corrected from To do, and read offline (${language})`, async ({
    office,
    phone,
    otherPhone,
  }) => {
    const code = await office.hire('Meera Thakur');
    const details = Object.fromEntries([['Date of birth', '12 Apr 1973'], ...OTHER_DETAILS]);
    await office.load([{ employee_code: code, section: 'personal', title: 'Personal details', ...details }]);
    await phone.page.setViewportSize({ width, height: 780 });
    await phone.signIn(code);
    await setPhoneLanguage(phone.page, language);
    await phone.seesNo(words.entryNews);

    await phone.tap(words.book, words.report, 'Personal details');
    await phone.field(words.note).fill('I was born in 1974');
    await phone.tap(words.send);
    await phone.sees(words.reported);

    const desk = await openDesk(otherPhone);
    await setPhoneLanguage(desk.page, language);
    await desk.sees('I was born in 1974');
    await desk.tap(words.correct);
    await desk.field('Date of birth').fill('12 Apr 1974');
    await desk.field(words.reason).fill('As in her certificate');
    await desk.tap(words.preview);
    await desk.sees(words.before);
    await desk.tap(words.confirm);
    await desk.seesNo('I was born in 1974');

    await phone.open();
    await phone.settled();
    await setPhoneLanguage(phone.page, language);
    await phone.tap(words.answerNews);
    await phone.sees(words.outcome, 'As in her certificate');
    await phone.page.goBack();

    await phone.page.context().setOffline(true);
    await phone.tap(words.entryNews);
    await expect(phone.text(words.mark)).toBeInViewport();
    await phone.reads(`Date of birth 12 Apr 1974 ${OTHER_DETAILS.flat().join(' ')}`);
    await phone.tap(words.history);
    await phone.sees(words.before, words.by, 'As in her certificate');
    expect([...(await clippedText(phone.page)), ...(await axeFindings(phone.page))]).toEqual([]);
    await phone.page.keyboard.press('Escape');

    await phone.tap(words.flag);
    await phone.field(words.note).fill('And the month');
    await expect(phone.button(words.send)).toBeDisabled();
    await phone.page.keyboard.press('Escape');
    await phone.tap(words.flag);
    await expect(phone.field(words.note)).toHaveValue('And the month');
    await phone.page.keyboard.press('Escape');
    await phone.page.goBack();
    await expect(phone.button(words.book)).toBeVisible();
    await phone.seesNo(words.entryNews, words.answerNews);
  });
}

test('a report whose reply was lost is made once, and is answered', async ({ office, phone, otherPhone }) => {
  const code = await office.hire('Meera Thakur');
  await phone.signIn(code);
  await phone.tap(/^Service Book/, phone.tab(/^Family/), 'Report a mistake');
  await phone.field('What is missing?').fill('My son');
  await office.fault('lost-reply', '/service-book/queries');
  await phone.tap('Send report');
  await phone.sees('Your report has gone to the office.');
  expect(phone.callsTo('/service-book/queries')).toBe(1);
  await phone.tap('My reports (1)');
  await phone.sees('Waiting');

  const desk = await openDesk(otherPhone);
  await desk.tap('Answer');
  await desk.fill({ 'Your answer, which the employee will see': 'Please bring his birth certificate' });
  await desk.confirm('The employee will see your answer.');
  await phone.tap('Refresh');
  await phone.sees('Answered', 'Please bring his birth certificate');
});

test('the clerk adds a second daughter by upload, strikes out what was misfiled, and notes a promotion', async ({
  office,
  phone,
  otherPhone,
}) => {
  const code = await office.hire('Meera Thakur');
  const family = { employee_code: code, section: 'family' };
  await office.load([
    { ...family, title: 'Daughter', Name: 'Asha' },
    { ...family, title: 'Wife of Ravi', Name: 'Rekha' },
  ]);
  const desk = await openDesk(otherPhone);
  await desk.goTo('Upload');
  await desk.chooseFile(
    'book.csv',
    Buffer.from(`employee_code,section,title,Name\n${code},family,Daughter,Usha`),
  );
  await desk.reads('In the book Daughter Name Asha In your file Daughter Name Usha');
  await desk.tap(desk.radio('Another entry'), 'Preview with these answers', 'Confirm');
  await expect(desk.button('Confirm')).toBeHidden();

  await desk.openPerson(code);
  await desk.tap('Open the service book', desk.radio('Family (3)'), desk.button('Strike out').last());
  await desk.sees('Strike out: Wife of Ravi');
  await desk.fill({ 'Reason, which the employee will see': 'Wrong code' });
  await desk.tap(desk.checkbox('This was someone else’s'), 'Preview');
  await desk.confirm('Saved.');

  await desk.tap('Edit details');
  await desk.fill({ Designation: 'Senior Clerk' });
  await desk.tap('Preview', 'Confirm', 'Add to Service history', 'Preview', 'Confirm');
  await expect(desk.text('Saved.')).toHaveCount(2);

  await phone.signIn(code);
  await phone.tap(/^Service Book/, phone.tab('Family (2)'));
  await phone.sees('Asha', 'Usha');
  await phone.tap('Removed entries (1)');
  await phone.sees('Reason: Wrong code', /someone else's/);
  await phone.seesNo('Ravi', 'Rekha');
  await phone.tap('Close', phone.tab('Service history (1)'));
  await setPhoneLanguage(phone.page, 'hi');
  await phone.sees('तैनाती में बदलाव', 'पदनाम', 'Senior Clerk');
});
