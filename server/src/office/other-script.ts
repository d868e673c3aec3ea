/** How each sound is spelt in Latin letters and in Devanagari. Indian names have no one spelling in either. */
const SOUNDS = Object.entries({
  'aa a': 'आ ा अ',
  'ee i y': 'इ ई ि ी',
  'oo u': 'उ ऊ ु ू',
  'ai ay e': 'ए ऐ े ै',
  'au ou ow o': 'ओ औ ऑ ो ौ ॉ',
  'ri ru': 'ऋ ृ',
  'ksh x': 'क्ष',
  'gy jn': 'ज्ञ',
  'ngh nh': 'ंह',
  'k c q': 'क',
  kh: 'ख',
  g: 'ग',
  gh: 'घ',
  'chh ch': 'च छ',
  'j z': 'ज',
  jh: 'झ',
  'th t': 'ट ठ त थ',
  'dh d': 'ड ढ द ध',
  n: 'न ण ञ ङ ं ँ',
  p: 'प',
  'ph f': 'फ',
  b: 'ब',
  bh: 'भ',
  m: 'म ं',
  y: 'य',
  r: 'र',
  l: 'ल ळ',
  'v w': 'व',
  'sh s': 'श ष स',
  h: 'ह',
}).map((spellings) => spellings.map((list) => list.split(' ')) as [string[], string[]]);

/** Gives a function from a word to a pattern for each of its sounds in the other script. */
function respelling(pairs: [from: string[], to: string[]][]) {
  const spellings = new Map<string, string[]>();
  for (const [from, to] of pairs)
    for (const letters of from) spellings.set(letters, [...(spellings.get(letters) ?? []), ...to]);
  const longestFirst = new RegExp([...spellings.keys()].sort((a, b) => b.length - a.length).join('|'), 'g');
  // Within a word, Devanagari does not write a short "a".
  return (word: string) =>
    (word.match(longestFirst) ?? []).map(
      (letters, index) =>
        `(?:${spellings.get(letters)?.join('|')})${letters === 'a' && index > 0 ? '?' : ''}`,
    );
}

const toDevanagari = respelling(SOUNDS);
const toLatin = respelling(SOUNDS.map(([latin, devanagari]) => [devanagari, latin]));
const NUKTA_OR_VIRAMA = '[\\u093c\\u094d]*';

/** A pattern for a lower-case word as the other script might write it: `asha` finds आशा, and आशा finds asha. */
export function inOtherScript(word: string): string | null {
  if (/^[a-z]+$/.test(word)) return toDevanagari(word).join(NUKTA_OR_VIRAMA);
  return (/^\p{Script=Devanagari}+$/u.test(word) && toLatin(word.normalize('NFD')).join('a?')) || null;
}
