import { hasOwnBalance, type LeaveType } from '@employee-records/core';
import type { LeaveTypeChange, LeaveTypeSettings } from '@employee-records/core/office';
import type { Typed } from '../parts/fields';

export const CHOICES = {
  source: ['own', 'other', 'none'],
  carriesForward: ['yes', 'no', 'unsaid'],
  credited: ['half-yearly', 'yearly', 'unsaid'],
  allowsHalfDay: ['yes', 'no'],
  countsHolidays: ['yes', 'no'],
  entersBook: ['usual', 'yes', 'no'],
} as const;

export type Choice = keyof typeof CHOICES;
export type Figure = 'carryLimit' | 'creditDays' | 'chargeRate' | 'maxDaysPerApplication';
export type Question = Choice | Figure | 'otherType';

export const isChoice = (question: Question): question is Choice => question in CHOICES;

const yesOrNo = (flag: boolean) => (flag ? 'yes' : 'no');

/** A type's settings as the form holds them. */
export function answersOf(type: LeaveType & Partial<LeaveTypeSettings>): Typed {
  return {
    name: type.name,
    nameHi: type.nameHi ?? '',
    source: hasOwnBalance(type) ? 'own' : type.chargedTo ? 'other' : 'none',
    carriesForward: type.carryingSaid ? yesOrNo(type.carriesForward) : 'unsaid',
    carryLimit: String(type.carryLimit ?? ''),
    credited: type.credited ?? 'unsaid',
    creditDays: String(type.creditDays ?? ''),
    otherType: type.chargedTo ?? '',
    chargeRate: String(type.chargeRate),
    allowsHalfDay: yesOrNo(type.allowsHalfDay),
    maxDaysPerApplication: String(type.maxDaysPerApplication ?? ''),
    countsHolidays: yesOrNo(type.countsHolidays),
    entersBook: typeof type.entersBook === 'boolean' ? yesOrNo(type.entersBook) : 'usual',
  };
}

export const NEW_TYPE: Typed = {
  code: '',
  name: '',
  nameHi: '',
  source: 'own',
  carriesForward: 'unsaid',
  carryLimit: '',
  credited: 'unsaid',
  creditDays: '',
  chargeRate: '1',
  allowsHalfDay: 'no',
  maxDaysPerApplication: '',
  countsHolidays: 'yes',
  entersBook: 'usual',
};

/** Those that say how a balance of its own is kept. */
export const balanceQuestions = ({ carriesForward }: Typed): Question[] => [
  'carriesForward',
  ...(carriesForward === 'yes' ? (['carryLimit'] as const) : []),
  'credited',
  'creditDays',
];

/** The questions that these answers leave open to ask, in order. */
export function questionsFor(answers: Typed): Question[] {
  const aboutSource = { own: balanceQuestions(answers), other: ['otherType', 'chargeRate'] as const };
  return [
    'source',
    ...(aboutSource[answers.source as keyof typeof aboutSource] ?? []),
    'allowsHalfDay',
    'maxDaysPerApplication',
    'countsHolidays',
    'entersBook',
  ];
}

type Change = Partial<LeaveTypeChange>;

export const balanceSettings = ({ carriesForward, carryLimit, credited, creditDays }: Typed): Change => ({
  carriesForward: carriesForward === 'unsaid' ? null : carriesForward,
  carryLimit: carriesForward === 'yes' ? carryLimit : null,
  credited: credited === 'unsaid' ? 'remove' : credited,
  creditDays,
});

const NO_BALANCE: Typed = { carriesForward: 'no', credited: 'unsaid', creditDays: '' };

/** The answers as a request. A question that was not asked gets the answer that the others imply. */
export function settingsOf(answers: Typed): Change {
  const { source, otherType, chargeRate, entersBook } = answers;
  const { name, nameHi, allowsHalfDay, maxDaysPerApplication, countsHolidays } = answers;
  return {
    name,
    nameHi,
    allowsHalfDay,
    maxDaysPerApplication,
    countsHolidays,
    ...balanceSettings(source === 'own' ? answers : NO_BALANCE),
    needsBalance: source !== 'none',
    chargedTo: source === 'other' ? otherType : null,
    chargeRate: source === 'other' ? chargeRate : null,
    entersBook: entersBook === 'usual' ? null : entersBook,
  };
}
