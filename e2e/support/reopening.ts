import type { Phone } from './phone.js';

/** Starts the app again over what the device holds. Gives the calls that this made, and the size of their replies. */
export async function reopen(phone: Phone) {
  const before = phone.calls.length;
  const lastCall = phone.page.waitForResponse((reply) => new URL(reply.url()).pathname === '/service-book');
  await phone.open('home');
  await lastCall;
  await phone.settled();
  const bytes = await phone.page.evaluate(() =>
    (performance.getEntriesByType('resource') as PerformanceResourceTiming[])
      .filter(({ initiatorType }) => initiatorType === 'xmlhttprequest')
      .reduce((sum, { decodedBodySize }) => sum + decodedBodySize, 0),
  );
  return { calls: phone.calls.slice(before), bytes };
}
