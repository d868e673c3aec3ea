import { contentOf, type Paper, stylesOf } from './paper';

const ID = 'printed-paper';

/**
 * In a browser expo-print ignores its HTML and prints the screen. So the paper joins the page, where the fonts
 * are already loaded, and takes the screen's place in print alone.
 */
export async function print(paper: Paper): Promise<void> {
  forgetPrinted();
  const styles = `body > * { display: none !important; } #${ID} { display: block !important; } ${stylesOf(paper)}`;
  document.body.insertAdjacentHTML(
    'beforeend',
    `<div id="${ID}" hidden><style media="print">${styles}</style>${contentOf(paper)}</div>`,
  );
  // A phone's browser goes on reading the page after `afterprint`, so the paper stays until the person is back.
  for (const event of ['pointerdown', 'keydown'])
    addEventListener(event, forgetPrinted, { capture: true, once: true });

  const { title } = document;
  document.title = paper.title;
  window.print();
  document.title = title;
}

export function forgetPrinted(): void {
  document.getElementById(ID)?.remove();
}
