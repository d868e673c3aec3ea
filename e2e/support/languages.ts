import { expect, type Page } from '@playwright/test';
import { atRest, withDoubledText } from './inspect.js';

export type Language = 'en' | 'hi';

/** Changes the phone's own language, which the app follows in place until someone uses its switch. */
export async function setPhoneLanguage(page: Page, language: Language): Promise<void> {
  await page.evaluate((tag) => {
    Object.defineProperty(navigator, 'languages', { value: [tag], configurable: true });
    window.dispatchEvent(new Event('languagechange'));
  }, `${language}-IN`);
  await expect(page.locator('html')).toHaveAttribute('lang', language);
}

export interface View {
  language?: Language;
  width?: number;
  height?: number;
  /** Text at 200%. */
  doubled?: boolean;
}

/** Shows whatever is open in another language and size while `look` runs, and then as it was. */
export async function viewedAs<Result>(page: Page, view: View, look: () => Promise<Result>): Promise<Result> {
  const size = page.viewportSize()!;
  const spoken = (await page.locator('html').getAttribute('lang')) as Language;
  const { language = spoken, doubled = false, ...newSize } = view;
  await page.setViewportSize({ ...size, ...newSize });
  await setPhoneLanguage(page, language);
  await atRest(page);
  const result = await (doubled ? withDoubledText(page, look) : look());
  await setPhoneLanguage(page, spoken);
  await page.setViewportSize(size);
  return result;
}

export const screenshot = (page: Page, path: string, view: View = {}) =>
  viewedAs(page, view, () => page.screenshot({ path }));
