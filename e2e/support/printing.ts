import type { Page } from '@playwright/test';

/** What the browser would put on paper after `start`: its text on one line, its PDF, and how many pages that has. */
export async function printed(page: Page, start: () => Promise<unknown>) {
  await page.evaluate(() => {
    delete document.body.dataset.printed;
    window.print = () => void (document.body.dataset.printed = document.title);
  });
  await start();
  const title = await page.locator('body[data-printed]').getAttribute('data-printed');
  await page.emulateMedia({ media: 'print' });
  const text = (await page.locator('body').innerText()).replace(/\s+/g, ' ').trim();
  const pdf = await page.pdf({ preferCSSPageSize: true });
  await page.emulateMedia({ media: null });
  return { title, text, pdf, pages: pdf.toString('latin1').match(/\/Type \/Page\b/g)!.length };
}
