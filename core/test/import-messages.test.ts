import { expect, test } from 'vitest';
import { importWords, message } from '../src/import-messages';
import { commandLineRemedies, english } from '../src/import-messages/en';
import { hindi } from '../src/import-messages/hi';

const sentencesOf = (language: object): [string, string][] =>
  Object.entries(language).flatMap(([group, sentences]) =>
    Object.entries<string>(sentences).map(([key, text]): [string, string] => [`${group}.${key}`, text]),
  );
const slotsOf = (language: object) =>
  Object.fromEntries(
    sentencesOf(language).map(([key, text]) => [key, new Set(text.match(/\{\{\w+\}\}|\[\[\w+\]\]/g))]),
  );

test('Hindi has every sentence, in Devanagari, with the same placeholders and remedies', () => {
  expect(slotsOf(hindi)).toEqual(slotsOf(english));
  expect(sentencesOf(hindi).filter(([, text]) => !/\p{Script=Devanagari}/u.test(text))).toEqual([]);
});

test('the command line has every remedy, and no other sentence names a flag', () => {
  const all = sentencesOf(english).map(([, text]) => text);
  expect(new Set(all.join().match(/(?<=\[\[)\w+/g))).toEqual(new Set(Object.keys(commandLineRemedies)));
  expect(all.filter((text) => /--\w/.test(text))).toEqual([]);
});

test('a remedy is worded for its reader, and text from a file is never filled in', () => {
  const fault = message('leavers-code', { name: '{{newName}} [[year]] $&', newName: 'Ravi' });
  expect(importWords('en', 'command-line').say(fault)).toMatch(
    /belongs to \{\{newName\}\} \[\[year\]\] \$&,.*--overwrite/,
  );
  for (const words of [importWords('en', 'desk'), importWords('hi', 'desk')]) {
    expect(words.say(fault)).toContain(`"${words.overwriteLabel}"`);
  }
});

test("a table is named in the reader's language", () => {
  expect(importWords('hi', 'desk').say(message('own-rows', { table: 'entries' }))).toContain('सेवा पुस्तिका');
});
