import { Desk } from './support/desk.js';
import { expect, test } from './support/test.js';

test('an export that a proxy cuts short, and passes on as if whole, is not saved', async ({ phone }) => {
  const desk = new Desk(phone.page, phone.origin);
  await desk.signIn('100007');
  await desk.tap(/^Office desk/);
  await desk.goTo('Reports');
  let saved = 0;
  desk.page.on('download', () => saved++);
  await desk.page.route(
    '**/office/exports/**',
    async (route) => {
      const whole = await route.fetch();
      const headers = { 'content-type': 'text/csv', 'file-length': whole.headers()['file-length'] };
      await route.fulfill({ headers, body: (await whole.text()).split('\n').slice(0, 3).join('\n') });
    },
    { times: 1 },
  );
  await desk.tap('Balances');
  await expect(desk.page.getByRole('alert').filter({ hasText: /try again/i })).toBeVisible();
  expect(await desk.download('Balances')).toContain('100003');
  expect(saved).toBe(1);
});
