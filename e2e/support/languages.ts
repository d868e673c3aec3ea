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

/** Fields of a reply that the app must put into words of its own. */
const CODED = ['status', 'kind', 'event', 'cause', 'mode', 'section', 'half', 'code', 'detail'];

/** Gives a function that finds English on the page. Records stay as written, so those are let pass. */
export function watchForEnglish(page: Page): () => Promise<string[]> {
  const records = new Set<string>();
  function note(this: object, field: string, value: unknown) {
    if (typeof value === 'string' && !CODED.includes(field) && !this[`${field}Hi`]) records.add(value);
    if (field === 'details') for (const label of Object.keys(value ?? {})) records.add(label);
    return value;
  }
  page.on('response', (response) => {
    if (response.request().resourceType() !== 'xhr') return;
    response
      .text()
      .then((text) => JSON.parse(text, note))
      .catch(() => undefined);
  });

  return async () => {
    const texts = await page.evaluate(() => [
      document.title,
      ...[...document.querySelectorAll('body *:not([aria-hidden=true] *, [lang=en] *)')]
        .filter((element) => (element.closest('select') ?? element).checkVisibility())
        .flatMap((element) => [
          element.ariaLabel,
          element.getAttribute('placeholder'),
          ...(element.matches('textarea') ? [] : [...element.childNodes].map((node) => node.nodeValue)),
        ]),
    ]);
    const longestFirst = [...records].sort((a, b) => b.length - a.length);
    const ownWords = (text: string) =>
      longestFirst.reduce((rest, record) => rest.replaceAll(record, ' '), text);
    return texts.filter((text) => text && /[a-z]/i.test(text) && /[a-z]/i.test(ownWords(text))) as string[];
  };
}
