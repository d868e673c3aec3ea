import { en as deskEnglish } from '../src/office/strings/en';
import { hi as deskHindi } from '../src/office/strings/hi';
import { en } from '../src/strings/en';
import { hi } from '../src/strings/hi';

const pairsIn = (english, hindi): { english: string; hindi: string }[] =>
  typeof english === 'string'
    ? [{ english, hindi }]
    : Object.keys(english).flatMap((key) => pairsIn(english[key], hindi[key]));

const sentences = [...pairsIn(en, hi), ...pairsIn(deskEnglish, deskHindi)];

test('each Hindi sentence has the placeholders of its English, and no others', () => {
  const placeholders = (sentence: string) => [...new Set(sentence.match(/\{\{.*?\}\}/g))].sort().join();
  expect(sentences.filter(({ english, hindi }) => placeholders(english) !== placeholders(hindi))).toEqual([]);
});

test('no Hindi sentence makes the reader the subject of a verb that has a gender', () => {
  const gendered = /(^|\s)आप\s[^।?]*(ते|ती|रहे|रही|चुके|चुकी|गए|गई)\s(हैं|थे|थीं)/;
  expect('आप आवेदन कर सकते हैं।').toMatch(gendered);
  expect(sentences.filter(({ hindi }) => gendered.test(hindi))).toEqual([]);
});
