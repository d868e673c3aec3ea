import type { Person } from '@employee-records/core';
import i18next from 'i18next';
import { addStrings } from '../../strings';
import { en } from './en';
import { hi } from './hi';

declare module '../../strings' {
  interface Namespaces {
    office: typeof en;
  }
}
addStrings('office', { en, hi });

/** The desk's words in the present language. The app's own are under `translation:`. */
export const t = i18next.getFixedT(null, ['office', 'translation']);

export const countText = (count: number) => count.toLocaleString('en-IN');

/** Values for a sentence with a count: `count` picks its form, and `n` is what it prints. */
export const counted = (count: number) => ({ count, n: countText(count) });

export const personText = ({ name, employeeCode }: Person) => `${name} (${employeeCode})`;
