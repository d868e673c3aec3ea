import { createRequire } from 'node:module';
import { Desk } from './support/desk.js';
import { axeFindings } from './support/inspect.js';
import { setPhoneLanguage } from './support/languages.js';
import { expect, test } from './support/test.js';

test.use({ viewport: { width: 1366, height: 768 } });

// The app's files are CommonJS to Node, which cannot name their exports.
const load = createRequire(import.meta.url);
const [{ en }, { hi }] = ['en', 'hi'].map((language) =>
  load(`../app/src/office/strings/${language}/index.ts`),
);

const JOURNEYS = [
  { language: 'en', words: en, done: 'Done', month: '04', type: 'Earned Leave' },
  { language: 'hi', words: hi, done: 'ठीक है', month: '05', type: 'अर्जित अवकाश' },
] as const;

for (const { language, words, done, month, type } of JOURNEYS) {
  test(`a clerk moves a wrong holiday, recounts the leave, and previews paper leave (${language})`, async ({
    phone,
    office,
  }) => {
    const { page } = phone;
    const desk = new Desk(page, phone.origin);
    const { employee } = await office.team();
    await office.call('100007', 'POST', '/office/holidays', {
      date: `2027-${month}-13`,
      name: `Fair ${month}`,
    });
    await office.leave(employee, `2027-${month}-12`, `2027-${month}-13`, { leaveTypeCode: 'SPL' });
    await phone.signIn('100007');
    await desk.tap(/^Office desk/);
    await setPhoneLanguage(page, language);

    await desk.goTo(words.pages.holidays);
    const row = page.getByRole('row', { name: `Fair ${month}` });
    await expect(row).toBeVisible();
    await desk.tap(row.getByRole('button', { name: words.holidays.edit }));
    await desk.fill({ [words.fields.date]: `२०/${month}/27` });
    await desk.tap(words.preview);
    await desk.tap(page.getByRole('checkbox', { name: new RegExp(employee) }));
    expect(await axeFindings(page)).toEqual([]);
    await desk.tap(words.confirm);
    await desk.sees(words.holidays.recounted.replace('{{n}}', '1'));
    await desk.tap(done);
    await expect(row).toContainText('20 ');
    expect(await office.leaveOf(employee)).toMatchObject([{ days: 2, freeDates: [] }]);

    await desk.goTo(words.pages.people);
    await page.getByRole('searchbox').fill(employee);
    await desk.tap(new RegExp(`${employee} · `), words.record.title);
    await desk.fill({
      [words.fields.leaveType]: type,
      [words.record.from]: '1/2/27',
      [words.record.to]: '5/2/27',
    });
    await desk.sees('30 → 25');
    await desk.fill({ [words.record.from]: `12/${month}/27`, [words.record.to]: `12/${month}/27` });
    await desk.sees(new RegExp(words.paperLeave.overlap.split('{{')[0]));
  });
}
