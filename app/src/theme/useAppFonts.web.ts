import { fontFiles } from './fonts';

for (const [family, file] of Object.entries(fontFiles)) {
  document.fonts.add(new FontFace(family, `url("${file}")`, { display: 'swap' }));
}

/** A browser swaps the font in when it arrives, so a slow line need not wait for it. */
export const useAppFonts = () => true;
