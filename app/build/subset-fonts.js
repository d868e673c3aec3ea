// Writes the fonts named on the command line into a folder, without hinting or scripts that we do not show.
const { mkdirSync, readFileSync, renameSync, statSync, writeFileSync } = require('node:fs');
const { basename, join } = require('node:path');
const subsetFont = require('subset-font');

/** Every glyph that shaping can reach from these stays too: conjuncts, half forms and marks. */
const KEPT = {
  ascii: [0x20, 0x7e],
  latinSigns: [0xa0, 0xbf],
  times: [0xd7, 0xd7],
  devanagari: [0x901, 0x94d],
  om: [0x950, 0x950],
  nuktaLetters: [0x958, 0x95f],
  dandasAndDigits: [0x964, 0x970],
  punctuationAndJoiners: [0x2000, 0x206f],
  rupee: [0x20b9, 0x20b9],
  minus: [0x2212, 0x2212],
  dottedCircle: [0x25cc, 0x25cc],
};

const RARE = {
  accentedLatin: [0xc0, 0x17f],
  otherDevanagari: [0x900, 0x97f],
  transliteration: [0x1e00, 0x1eff],
};

const charactersIn = (ranges) =>
  Object.values(ranges)
    .flatMap(([first, last]) => Array.from({ length: last - first + 1 }, (_, step) => first + step))
    .map((codePoint) => String.fromCodePoint(codePoint))
    .join('');

/** What shaping uses by itself. Small capitals, old-style figures and other options go. */
const FEATURES = {
  anyScript: ['liga'],
  devanagari: 'nukt akhn rphf rkrf blwf half vatu cjct pres abvs blws psts haln abvm blwm'.split(' '),
};

const shaping = Object.values(FEATURES).flat();

/**
 * A phone holds the first. A browser downloads the second, which leaves the rare letters to its own fonts and
 * does without kerning, a tenth of the file.
 */
const COPIES = [
  {
    extension: '.ttf',
    targetFormat: 'sfnt',
    keepFeatures: [...shaping, 'kern'],
    characters: charactersIn({ ...KEPT, ...RARE }),
  },
  { extension: '.woff2', targetFormat: 'woff2', keepFeatures: shaping, characters: charactersIn(KEPT) },
];

/** The licence and its address, which the Open Font License asks every copy to carry. */
const LICENCE_NAMES = [13, 14];

const options = {
  noHinting: true,
  preserveNameIds: LICENCE_NAMES,
};

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

async function write(folder, fonts) {
  mkdirSync(folder, { recursive: true });
  for (const font of fonts) {
    for (const { extension, characters, ...copy } of COPIES) {
      const target = join(folder, basename(font, '.ttf') + extension);
      if (changedAt(target) > Math.max(changedAt(font), changedAt(__filename))) continue;
      const subset = await subsetFont(readFileSync(font), characters, { ...options, ...copy });
      // Another bundler may be reading it.
      writeFileSync(`${target}.${process.pid}`, subset);
      renameSync(`${target}.${process.pid}`, target);
    }
  }
}

write(process.argv[2], process.argv.slice(3));
