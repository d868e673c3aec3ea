import type { Page } from '@playwright/test';
import { visitEveryScreen } from './support/every-screen.js';
import { axeFindings, clippedText, smallTargets, withDoubledText } from './support/inspect.js';
import { viewedAs, watchForEnglish } from './support/languages.js';
import { expect, test } from './support/test.js';

/** With SCREENSHOTS set, each stop leaves a picture in the test's output folder, tall enough to need no scrolling. */
async function picture(page: Page, name: string) {
  if (!process.env.SCREENSHOTS) return;
  const size = page.viewportSize()!;
  const hidden = await page
    .locator('div')
    .evaluateAll((all) => all.map((box) => box.scrollHeight - box.clientHeight));
  await page.setViewportSize({ ...size, height: Math.min(size.height + Math.max(...hidden), 2400) });
  await page.screenshot({ path: test.info().outputPath(`${name}.png`) });
  await page.setViewportSize(size);
}

for (const language of ['en', 'hi'] as const) {
  test(`every screen and dialog is whole and accessible at 320 px and with doubled text: ${language}`, async ({
    phone,
    phone: { page },
    office,
  }) => {
    test.setTimeout(600_000);
    const englishLeft = watchForEnglish(page);
    await page.setViewportSize({ width: 320, height: 640 });
    // The way there is taken in English, so any sentence that was kept from before the change shows up.
    await visitEveryScreen(phone, office, (name) =>
      viewedAs(page, { language }, async () => {
        if (language !== 'en') expect.soft(await englishLeft(), `English in ${name}`).toEqual([]);
        expect.soft([...(await axeFindings(page)), ...(await smallTargets(page))], name).toEqual([]);
        expect.soft(await clippedText(page), `clipped in ${name}`).toEqual([]);
        await picture(page, name);
        await withDoubledText(page, async () => {
          expect.soft(await clippedText(page), `clipped in ${name}, doubled`).toEqual([]);
          await picture(page, `doubled/${name}`);
        });
      }),
    );
  });
}

test('with a keyboard taking half the screen, each field and its button stay in view', async ({
  phone,
  office,
}) => {
  async function expectInView(button: string, ...labels: RegExp[]) {
    for (const label of labels) {
      await phone.field(label).click();
      await expect(phone.field(label)).toBeInViewport({ ratio: 0.9 });
      await expect(phone.button(button)).toBeInViewport({ ratio: 0.99 });
    }
  }
  const { officer, employee } = await office.team();
  await office.approve(office.leave(employee, '2027-03-15'));
  await office.leave(employee, '2027-03-22');
  await phone.page.setViewportSize({ width: 360, height: 400 });

  await phone.open();
  await expectInView('Sign in', /^Employee code/, /^Password/);
  await phone.signIn(employee);
  await phone.tap(/^My Leave/, /Approved/, 'Cancel leave');
  await expectInView('Cancel leave', /^Reason/);
  await phone.tap('Keep leave', 'Back', 'New');
  await expectInView('Submit', /^Reason/, /^Leave address/, /^Contact number/);
  await phone.signOut();
  await phone.signIn(officer);
  await phone.tap(/^Pending approvals/, /^Meera/);
  await expectInView('Confirm', /^Remarks/);
  await phone.tap('Back', 'Back', 'Profile', 'Change password');
  await expectInView('Save password', /^Current/, /again$/);
});

test('on a desktop the app is a centred column, and leave can be applied for by keyboard alone', async ({
  phone,
  phone: { page },
  office,
}) => {
  const { employee } = await office.team();
  async function tabTo(target) {
    await expect(target).toBeVisible();
    for (let presses = 0; presses < 60; presses++) {
      if (await target.evaluate((element) => element === document.activeElement)) return;
      await page.keyboard.press('Tab');
    }
    throw new Error(`Tab never reached ${target}`);
  }
  async function press(target, key) {
    await tabTo(target);
    await page.keyboard.press(key);
  }

  await page.setViewportSize({ width: 1280, height: 800 });
  await phone.signIn(employee);
  expect(await page.getByRole('main').boundingBox()).toMatchObject({ x: 360, width: 560 });
  await press(phone.button(/^Casual Leave/), 'Enter');
  await press(phone.button(/^Dates/), 'Enter');
  await page.keyboard.press('Escape');
  await expect(phone.button(/^Dates/)).toBeFocused();
  await page.keyboard.press('Enter');
  await press(phone.checkbox('18 Mar 2027'), 'Space');
  await press(phone.button('Done'), 'Enter');
  await press(phone.checkbox('Half day'), 'Space');
  await tabTo(phone.field('Reason'));
  await page.keyboard.type('Bank work');
  await press(phone.button('Submit'), 'Space');
  await phone.reads('Casual Leave Pending 18 Mar 2027 Half day');
});

test('the inspections notice planted faults', async ({ page }) => {
  await page.setContent(`
    <button style="width: 30px; height: 30px"></button>
    <div style="width: 40px; overflow: hidden"><div>Unbreakable</div></div>`);
  expect((await axeFindings(page)).join()).toContain('button-name');
  expect(await smallTargets(page)).toHaveLength(1);
  expect(await clippedText(page)).toEqual(['Unbreakable']);
  expect(await watchForEnglish(page)()).toEqual(['Unbreakable']);
});
