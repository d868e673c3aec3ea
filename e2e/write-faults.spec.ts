import { expect, test } from './support/test.js';
import { prepare, TYPED, WRITES } from './support/writes.js';

const DOUBT = 'We could not confirm that this went through.';

for (const name of WRITES) {
  test.describe(name, () => {
    test('a 422 and a 409 say why, keep the text, and allow another try', async ({ office, phone }) => {
      const write = await prepare(name, office, phone);
      for (const [fault, words] of [
        ['422', 'Insufficient balance: 0 days available.'],
        ['409', 'This application has changed'],
      ] as const) {
        await office.fault(fault, write.path);
        await phone.tap(write.button);
        await phone.seesUncovered(words);
        await phone.settled();
        await write.isUndone();
      }
      await phone.tap(write.button);
      await write.isDone();
    });

    test('a 500, a dropped line and a timeout each keep the text and offer Retry', async ({
      office,
      phone,
    }) => {
      const write = await prepare(name, office, phone);
      await office.fault('500', write.path);
      await phone.tap(write.button);
      await phone.seesUncovered('The server had a problem.');
      await write.isUndone();

      await office.fault('offline', write.path);
      await phone.tap('Retry');
      await phone.seesUncovered('The connection dropped before the server answered.');
      await expect(phone.button('Retry')).toBeEnabled();
      await phone.settled();
      await write.isUndone();

      await office.fault('timeout', write.path);
      await phone.tap('Retry');
      await expect(phone.button(write.button)).toHaveAttribute('aria-busy', 'true');
      await expect(phone.text('The server took too long to answer.')).toBeVisible({ timeout: 40_000 });
      await write.isUndone();

      await phone.tap('Retry');
      await write.isDone();
    });

    test('after a lost reply, the person learns without a tap that it went through, once', async ({
      office,
      phone,
    }) => {
      const write = await prepare(name, office, phone);
      await office.fault('lost-reply', write.path);
      await phone.tap(write.button);
      await write.isDone();
      await phone.seesNo(DOUBT);
    });

    test('offline it is off and nothing is queued; then a 401 and a double tap do it once', async ({
      office,
      phone,
      context,
    }) => {
      const write = await prepare(name, office, phone);
      await context.setOffline(true);
      await expect(phone.button(write.button)).toBeDisabled();
      await phone.seesUncovered('Connect to the internet to do this.');
      await context.setOffline(false);
      await expect(phone.button(write.button)).toBeEnabled();
      await phone.settled();
      await write.isUndone();

      await office.fault('401', write.path);
      await phone.button(write.button).dblclick();
      await write.isDone();
      await phone.seesNo('has changed', 'overlap your');
      expect(phone.callsTo('/auth/refresh')).toBe(1);
    });
  });
}

for (const arrived of [true, false]) {
  test(`a reload in mid-submit, ${arrived ? 'after' : 'before'} the server has it, makes one application`, async ({
    office,
    phone,
  }) => {
    const write = await prepare('submit', office, phone);
    const held = new Promise((resolve) =>
      phone.page.route(`**${write.path}`, async (route) => resolve(arrived && (await route.fetch())), {
        times: 1,
      }),
    );
    await phone.tap('Submit');
    await held;
    await phone.page.reload();
    await write.isDone();
    await phone.isOn('My Leave');
    await phone.tap('Close', 'New');
    await expect(phone.field('Reason')).toHaveValue('');
  });
}

test('Home points to an application that was left in doubt', async ({ office, phone }) => {
  const write = await prepare('submit', office, phone);
  await office.fault('500', write.path);
  await phone.tap('Submit');
  await phone.sees(DOUBT);
  await phone.open('home');
  await phone.sees('We could not confirm that your leave application was sent.');
  await phone.tap('View');
  await expect(phone.field('Reason')).toHaveValue(TYPED);
  await phone.tap('Retry');
  await write.isDone();
});
