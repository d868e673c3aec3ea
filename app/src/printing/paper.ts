import { font } from '../theme';
import { html, type Html } from './html';

/** Something to print on A4. */
export interface Paper {
  /** Names the saved PDF, where the platform lets it. */
  title: string;
  /** Each part of a list starts a page. */
  body: Html | Html[];
  /** Above each part. Chromium and Firefox repeat it when a part runs over, and WebKit does not. */
  heading?: Html;
  /** Never built from a record. */
  css?: string;
  landscape?: boolean;
}

/** In points. */
export const A4 = { width: 595, height: 842, margin: 40 };

/**
 * A browser has the app's typeface at hand, and may have no other for Devanagari. A phone prints in its own,
 * which `font-size-adjust` brings to the same size.
 */
const SYSTEM_FONTS = 'system-ui, sans-serif';

export const stylesOf = ({ landscape, css = '' }: Paper): string => `
  @page { size: A4 ${landscape ? 'landscape' : 'portrait'}; margin: ${A4.margin}pt; }
  html, body { display: block; height: auto; margin: 0; overflow: visible; background: none; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0; text-align: left; vertical-align: top; }
  h1, h2, p { margin: 0; }
  h1, h2, th, b, strong { font-family: ${font.semibold}, ${SYSTEM_FONTS}; font-weight: 600; font-synthesis: none; }
  h1 { font-size: 17pt; }
  h2 { font-size: 13pt; break-after: avoid; }
  .part { table-layout: fixed; color: #000; overflow-wrap: break-word; }
  .part { font: 10pt/1.5 ${font.regular}, ${SYSTEM_FONTS}; font-size-adjust: 0.48; }
  .part + .part { break-before: page; }
  .ruled th, .ruled td { padding: 3pt 8pt 3pt 0; border-bottom: 0.5pt solid #999; }
  .ruled tr, .keep { break-inside: avoid; }
  .muted { color: #444; }
  ${css}`;

export const contentOf = ({ heading, body }: Paper): Html =>
  html`${[body].flat().map(
    (part) =>
      html`<table class="part" role="presentation">
        <thead>
          <tr>
            <td>${heading}</td>
          </tr>
        </thead>
        <tbody>
          <tr>
            <td>${part}</td>
          </tr>
        </tbody>
      </table>`,
  )}`;
