import { printAsync } from 'expo-print';
import { Platform } from 'react-native';
import { currentLanguage } from '../strings/language';
import { html } from './html';
import { A4, contentOf, type Paper, stylesOf } from './paper';

/** How iOS reports that the person closed its dialog. */
const DISMISSED = 'ERR_PRINT_INCOMPLETE';

/** Android answers once a hidden web view has drawn the page, and never if that view does not finish loading. */
const ANDROID_TIMEOUT_MS = 30_000;

const withinTime = (printing: Promise<void>) =>
  new Promise<void>((resolve, reject) => {
    const timer = setTimeout(() => reject(new Error('The page to print did not load')), ANDROID_TIMEOUT_MS);
    printing.finally(() => clearTimeout(timer)).then(resolve, reject);
  });

/** Opens the phone's print dialog, which can also save a PDF. The app writes no file of its own. */
export async function print(paper: Paper): Promise<void> {
  const { width, height, margin } = A4;
  // Android takes its margins from the styles, and iOS from the options.
  const styles = stylesOf(paper) + (Platform.OS === 'ios' ? '@page { margin: 0; }' : '');
  const head = `<meta charset="utf-8">${html`<title>${paper.title}</title>`}<style>${styles}</style>`;
  const options = {
    html: `<!doctype html><html lang="${currentLanguage()}"><head>${head}</head><body>${contentOf(paper)}</body></html>`,
    width,
    height,
    orientation: paper.landscape ? 'landscape' : 'portrait',
    margins: { top: margin, right: margin, bottom: margin, left: margin },
    // Android would otherwise print at the phone's own text size.
    textZoom: 100,
  };
  const printing = printAsync(options).catch((error: { code?: string }) => {
    if (error.code !== DISMISSED) throw error;
  });
  // An iPhone answers only when the person has finished with its dialog, however long that takes.
  await (Platform.OS === 'android' ? withinTime(printing) : printing);
}

/** A phone keeps nothing of what it printed. */
export function forgetPrinted(): void {}
