import { fireEvent, render, screen } from '@testing-library/react-native';
import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { PrintButton } from '../src/components/PrintButton';
import { html } from '../src/printing/html';
import { print } from '../src/printing/print';
import { startStrings } from '../src/strings';

jest.mock('expo-print', () => ({ printAsync: jest.fn(async () => undefined) }));
startStrings('en');

const typed = `"><script>'&`;
const paper = { title: typed, body: html`<p title="${typed}">${[typed, 0, null, false]}</p>` };

test('a phone is given an A4 page in which every value is text', async () => {
  await print(paper);
  const [options] = printAsync.mock.lastCall;
  const text = '&#34;&#62;&#60;script&#62;&#39;&#38;';
  expect(options).toMatchObject({ width: 595, height: 842 });
  expect(options.html).toContain(`<title>${text}</title>`);
  expect(options.html).toContain(`<p title="${text}">${text}0</p>`);
});

test("closing the iPhone's print dialog is no failure", async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_INCOMPLETE' });
  await expect(print(paper)).resolves.toBeUndefined();
});

test("Android's printing gives up on a page that never loads, while an iPhone's dialog may stay open", async () => {
  jest.useFakeTimers();
  printAsync.mockReturnValueOnce(new Promise(() => undefined));
  const onFailure = jest.fn();
  print(paper).catch(onFailure);
  await jest.advanceTimersByTimeAsync(30_000);
  jest.useRealTimers();
  expect(onFailure).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
});

test('a phone that cannot print says so', async () => {
  printAsync.mockRejectedValueOnce({ code: 'ERR_PRINT_MANAGER_NOT_AVAILABLE' });
  render(<PrintButton label="Print" paper={() => paper} />);
  fireEvent.press(screen.getByText('Print'));
  expect(await screen.findByText(/Printing could not start/, {}, { timeout: 30_000 })).toBeTruthy();
});
