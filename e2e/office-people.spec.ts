import { createRequire } from 'node:module';
import { join } from 'node:path';
import { importWords, message } from '../core/src/import-messages/index.js';
import { Desk } from './support/desk.js';
import { axeFindings } from './support/inspect.js';
import { setPhoneLanguage } from './support/languages.js';
import { expect, test } from './support/test.js';

// The app's folder is CommonJS to Node.
const wordsIn = (language: string) =>
  createRequire(import.meta.url)(`../app/src/office/strings/${language}/index.ts`)[language];

const CLERK = '100007';
const SPOKEN = {
  en: { done: 'Done', earned: 'Earned Leave', code: 'J-101', name: 'Nisha Rana', date: '1/1/27' },
  hi: { done: 'ठीक है', earned: 'अर्जित अवकाश', code: 'J-102', name: 'निशा राणा', date: '१/१/२०२७' },
};

test.use({ viewport: { width: 1366, height: 768 } });

for (const language of ['en', 'hi'] as const) {
  test(`a clerk adds a joiner, fixes her name and retires her, in ${language}`, async ({ phone }) => {
    const { page } = phone;
    const { done, earned, code, name, date } = SPOKEN[language];
    const says = wordsIn(language);
    const words = importWords(language, 'desk');
    const desk = new Desk(page, phone.origin);
    async function inspect(step: string) {
      await desk.settled();
      if (process.env.SCREENSHOTS)
        await page.screenshot({ path: join(process.env.SCREENSHOTS, `${language} ${step}.png`) });
      expect.soft(await axeFindings(page), step).toEqual([]);
    }
    await desk.open('office/people');
    await desk.enterCredentials(CLERK);
    await expect(desk.heading('People')).toBeVisible();
    await setPhoneLanguage(page, language);

    await desk.tap(says.add.title);
    await desk.fill({
      [says.person.code]: '100003',
      [says.fields.name]: `${name}a`,
      [says.fields.designation]: 'Patwari',
      [says.fields.office]: 'Tehsil Office, Theog',
      [says.fields.department]: 'Revenue',
      [says.person.optional.replace('{{label}}', says.person.joinedOn)]: date,
      [earned]: '10',
    });
    await desk.choosePerson('100002');
    await desk.tap(says.preview);
    await expect(desk.field(says.person.code)).toHaveAttribute('aria-invalid', 'true');
    await inspect('Add person');
    await desk.fill({ [says.person.code]: code });
    await desk.tap(says.preview);
    await desk.sees(`${words.field('reporting_officer_code')}: Rajinder Chauhan (100002)`);
    await inspect('Add person preview');
    await desk.tap(says.confirm);
    await desk.sees(/^[A-Z\d]{5} [A-Z\d]{5}$/);
    await inspect('Slip');
    await desk.tap(says.add.open);
    await desk.reads(`${earned} 10 0 0 10`);

    await desk.tap(says.edit.title);
    await desk.fill({ [says.fields.name]: name });
    await page.keyboard.press('Escape');
    await desk.tap(says.changes.edit);
    await inspect('Edit details');
    await desk.tap(says.preview);
    await desk.sees(`${name}a → ${name}`);
    await desk.tap(says.confirm, done);

    await desk.tap(says.leaving.title);
    await desk.fill({ [says.person.leftOn]: date });
    await desk.tap(says.preview);
    await desk.sees(words.say(message('loses-access', { name })));
    await inspect('Mark as left');
    await desk.tap(says.confirm, done);
    await expect(desk.button(says.returning.title)).toBeVisible();
    await inspect('Person');

    await desk.tap(says.person.log);
    await desk.sees(`${name}a → ${name}`);
    await inspect('Log');
    await desk.goTo(says.pages.people);
    expect(await desk.download(says.people.download)).toContain(`${code},${name},Patwari,`);
  });
}
