// Writes the fonts named on the command line into a folder, without hinting or scripts that we do not show.
const { mkdirSync, readFileSync, writeFileSync, existsSync } = require('node:fs');
const { basename, join } = require('node:path');
const subsetFont = require('subset-font');

/** Every glyph that shaping can reach from these stays too: conjuncts, half forms and marks. */
const KEPT = {
  latin: [0x20, 0x17f],
  devanagari: [0x900, 0x97f],
  transliteration: [0x1e00, 0x1eff],
  punctuationAndJoiners: [0x2000, 0x206f],
  rupee: [0x20b9, 0x20b9],
  minus: [0x2212, 0x2212],
  dottedCircle: [0x25cc, 0x25cc],
};

const characters = Object.values(KEPT)
  .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, step) => first + step))
  .map((codePoint) => String.fromCodePoint(codePoint))
  .join('');

/** The licence and its address, which the Open Font License asks every copy to carry. */
const LICENCE_NAMES = [13, 14];

async function write(folder, fonts) {
  mkdirSync(folder, { recursive: true });
  for (const font of fonts) {
    const target = join(folder, basename(font));
    const options = { targetFormat: 'sfnt', noHinting: true, preserveNameIds: LICENCE_NAMES };
    const subset = await subsetFont(readFileSync(font), characters, options);
    // Another bundler may be reading it.
    if (!existsSync(target) || !subset.equals(readFileSync(target))) writeFileSync(target, subset);
  }
}

write(process.argv[2], process.argv.slice(3));
