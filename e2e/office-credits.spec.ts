import { createRequire } from 'node:module';
import { Desk } from './support/desk.js';
import { axeFindings, clippedText } from './support/inspect.js';
import { setPhoneLanguage, type Language } from './support/languages.js';
import type { Office } from './support/office.js';
import type { Phone } from './support/phone.js';
import { expect, test } from './support/test.js';

test.use({ viewport: { width: 1366, height: 768 } });

// The app's files are CommonJS to Node.
const require = createRequire(import.meta.url);
const { en } = require('../app/src/office/strings/en');
const { hi } = require('../app/src/office/strings/hi');

const DONE = { en: 'Done', hi: 'ठीक है' };

async function openDesk({ page, origin }: Phone, clerk: string, language: Language) {
  const desk = new Desk(page, origin);
  await desk.signIn(clerk);
  await desk.tap(/^Office desk/);
  await setPhoneLanguage(page, language);
  return desk;
}

async function inspect({ page }: Desk, name: string) {
  expect([...(await axeFindings(page)), ...(await clippedText(page))], name).toEqual([]);
}

/** Asha is the clerk under Kavita. Meera is at the ceiling, Nisha joins in August, and Ravi retires in October. */
async function hireOffice(office: Office) {
  const openings = {};
  const kavita = await office.hire('Kavita Negi', { openings });
  const [asha, meera, nisha, ravi] = [
    await office.hire('Asha Devi', { officer: kavita, openings }),
    await office.hire('Meera Thakur', { officer: kavita, openings }),
    await office.hire('Nisha Rana', { officer: kavita, openings }),
    await office.hire('Ravi Verma', { officer: kavita, openings }),
  ];
  await office.amend(nisha, { joined_on: '2027-08-10' });
  await office.amend(ravi, { left_on: '2027-10-31' });
  const figures = { [kavita]: 40, [asha]: 50, [meera]: 315, [nisha]: 0, [ravi]: 200 };
  await office.load(
    Object.entries(figures).map(([employee_code, opening]) => ({
      employee_code,
      leave_type: 'EL',
      year: 2027,
      opening,
      as_on: '2027-01-01',
    })),
  );
  const appointment = JSON.stringify({ employeeCode: asha, under: kavita });
  const headers = { 'content-type': 'application/json' };
  await fetch(`${office.server.origin}/stand-in/clerk`, { method: 'POST', headers, body: appointment });
  return { asha, meera, nisha, ravi, kavita };
}

for (const [language, words] of [
  ['en', en],
  ['hi', hi],
] as const) {
  test(`a clerk gives July's credit with no arithmetic, withdraws some, and reduces a leaver's (${language})`, async ({
    office,
    phone,
  }) => {
    await office.setClock('2027-07-02T10:00:00+05:30');
    const { asha, meera, nisha, ravi, kavita } = await hireOffice(office);
    const desk = await openDesk(phone, asha, language);
    const row = (code: string) => desk.page.getByRole('row', { name: code });
    const figures = (code: string, ...values: string[]) =>
      expect(row(code).getByRole('cell')).toContainText([code, ...values]);
    const earned = async (code: string) =>
      (await office.call(code, 'GET', '/leave-balances')).items.find((item: any) => item.year === 2027)
        .available;

    await desk.sees(words.creditsToDo.dueHelp);
    await inspect(desk, 'to-do');
    await desk.tap(desk.button(words.creditsToDo.give).first());
    await expect(desk.field(words.credit.days)).toHaveValue('15');
    await expect(desk.field(words.fields.date)).toHaveValue('01/07/2027');
    await desk.fill({ [words.fields.orderNumber]: 'FIN/41/2027' });
    await desk.tap(words.preview);
    await figures(meera, '+15', '315', '315');
    await figures(nisha, '+10', '0', '10');
    await figures(ravi, '+10', '200', '210');

    await desk.tap(row(kavita).getByRole('button', { name: words.credit.leaveOut }));
    await figures(kavita, '0', '40', '40');
    await desk.tap(row(kavita).getByRole('button', { name: words.credit.change }));
    await desk.fill({ [words.credit.theirDays]: '१२' });
    await desk.tap(words.credit.useDays);
    await figures(kavita, '+12', '40', '52');
    await inspect(desk, 'preview');
    await desk.tap(words.confirm, DONE[language]);
    expect(await Promise.all([kavita, asha, meera, ravi].map(earned))).toEqual([52, 65, 315, 210]);
    await inspect(desk, 'orders');

    await desk.tap(words.orders.withdraw);
    await row(kavita).getByRole('checkbox').check();
    await inspect(desk, 'withdrawal');
    await desk.tap(new RegExp(words.withdrawal.go.replace('{{people}}', '1 .+')), words.confirm);
    await expect(desk.field(words.withdrawal.reason)).toHaveAttribute('aria-invalid', 'true');
    await desk.fill({ [words.withdrawal.reason]: 'Credited by her own department' });
    await inspect(desk, 'reason');
    await desk.tap(words.confirm, DONE[language]);
    expect(await Promise.all([kavita, asha].map(earned))).toEqual([40, 65]);

    await desk.goTo(words.pages.people);
    await desk.tap(new RegExp(`${meera} · `), words.leaving.title);
    await desk.fill({ [words.person.leftOn]: '31/8/27' });
    await desk.tap(words.preview, words.confirm);
    await desk.sees('315 → 305');
    await inspect(desk, 'reduce');
    await desk.tap(new RegExp(words.reduction.reduce.replace('{{part}}', '5 .+')));
    await desk.sees(words.reduction.done);
    expect(await earned(meera)).toBe(305);
  });

  test(`a clerk adds a leave type, answers for it at its first order, and retires it (${language})`, async ({
    phone,
  }) => {
    const { ask, answer, ...page } = words.leaveTypes;
    const [code, name] = [`ST${language.toUpperCase()}`, { en: 'Study Leave', hi: 'अध्ययन अवकाश' }[language]];
    const desk = await openDesk(phone, '100007', language);
    const choose = (question: string, name: string) =>
      desk.tap(
        desk.page.getByRole('radiogroup', { name: question }).getByRole('radio', { name, exact: true }),
      );

    await desk.goTo(words.pages['leave-types']);
    await desk.sees(ask.carryLimit);
    await inspect(desk, 'types');
    await desk.tap(page.add);
    await desk.fill({ [page.code]: code, [page.name]: name, [ask.creditDays]: '0' });
    await desk.tap(words.preview);
    await expect(desk.field(ask.creditDays)).toHaveAttribute('aria-invalid', 'true');
    await inspect(desk, 'add-type');
    await desk.fill({ [ask.creditDays]: '6' });
    await desk.tap(words.preview, words.confirm, DONE[language]);

    await desk.goTo(words.pages.credit);
    await desk.fill({ [words.fields.leaveType]: name });
    await desk.sees(`${ask.carriesForward} ${ask.credited}`);
    await inspect(desk, 'asking');
    await desk.tap(page.answerNow);
    await choose(ask.carriesForward, answer.no);
    await choose(ask.credited, answer.yearly);
    await desk.tap(words.preview);
    await inspect(desk, 'answer');
    await desk.tap(words.confirm, DONE[language]);
    await desk.seesNo(page.untilSaid);
    await expect(desk.field(words.credit.days)).toHaveValue('6');

    await desk.goTo(words.pages['leave-types']);
    await desk.tap(
      desk.heading(`${name} (${code})`).locator('..').getByRole('button', { name: page.retire }),
    );
    await desk.sees(new RegExp(`${code}.*(any more|नहीं कर सकेगा)`));
    await desk.tap(words.confirm, DONE[language]);
    await desk.sees(`${name} (${code}) · ${page.retired}`);
  });
}
