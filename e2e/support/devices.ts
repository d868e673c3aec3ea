import type { BrowserContext } from '@playwright/test';
import { Phone } from './phone.js';

/** Another tab of the same browser. */
export async function newTab({ page, origin }: Phone, path = ''): Promise<Phone> {
  const tab = new Phone(await page.context().newPage(), origin);
  await tab.open(path);
  return tab;
}

/** The names of everything that the page's browser holds for the app. */
export const storedNames = ({ page }: Phone) =>
  page.evaluate(() => [...Object.keys(localStorage), ...Object.keys(sessionStorage)]);

/** Waits until the service worker holds the app's files and answers for this page. */
export const installed = ({ page }: Phone) => page.waitForFunction(() => navigator.serviceWorker.controller);

/** Takes from every page what Chrome has gained since version 80 and an app might call. */
export const likeChrome80 = (context: BrowserContext) =>
  context.addInitScript(() => {
    const gained: [owner: any, names: string][] = [
      [Array.prototype, 'at findLast findLastIndex toReversed toSorted toSpliced with'],
      [String.prototype, 'at replaceAll isWellFormed toWellFormed'],
      [Set.prototype, 'union intersection difference symmetricDifference isSubsetOf isSupersetOf'],
      [Uint8Array.prototype, 'toHex toBase64'],
      [Object.getPrototypeOf(Uint8Array.prototype), 'at findLast findLastIndex toSorted'],
      [
        (globalThis as any).Iterator.prototype,
        'map filter take drop flatMap reduce toArray forEach some every find',
      ],
      [Uint8Array, 'fromHex fromBase64'],
      [Object, 'hasOwn groupBy'],
      [Map, 'groupBy'],
      [Array, 'fromAsync'],
      [Promise, 'any withResolvers try'],
      [RegExp, 'escape'],
      [URL, 'canParse parse'],
      [AbortSignal, 'abort any timeout'],
      [Crypto.prototype, 'randomUUID'],
      [Element.prototype, 'replaceChildren'],
      [Intl, 'DisplayNames Segmenter supportedValuesOf'],
      [
        globalThis,
        'AggregateError FinalizationRegistry WeakRef Iterator structuredClone reportError navigation',
      ],
    ];
    for (const [owner, names] of gained)
      for (const name of names.split(' ')) Reflect.deleteProperty(owner, name);
  });
