export const KINDS = ['leave', 'tour'] as const;
export const STATUSES = ['pending', 'approved', 'rejected', 'cancelled'] as const;
export const TRAVEL_MODES = ['road', 'rail', 'air', 'official_vehicle'] as const;
export const LEDGER_KINDS = ['reserve', 'release', 'debit', 'restore'] as const;
export const EVENTS = ['submitted', 'approved', 'rejected', 'deleted', 'cancelled'] as const;
export const CAUSES = ['reassigned', 'office'] as const;
export const HALVES = ['forenoon', 'afternoon'] as const;
export const OPENING_PARTS = ['stated', 'brought_forward', 'credit', 'late_change'] as const;
export const SECTIONS = [
  'personal',
  'education',
  'family',
  'training',
  'joining',
  'leave',
  'tour',
  'salary',
  'service',
] as const;

export type Kind = (typeof KINDS)[number];
export type Status = (typeof STATUSES)[number];
export type LedgerKind = (typeof LEDGER_KINDS)[number];
export type ChangeEvent = (typeof EVENTS)[number];
export type Section = (typeof SECTIONS)[number];

export const LIMITS = {
  daysBack: 30,
  yearsAhead: 5,
  submissionsPerYear: 1000,
  daysRecorded: 2000,
  shortestReason: 5,
  longText: 500,
  leaveAddress: 300,
  destination: 200,
  code: 64,
  estimatedCost: 10_000_000,
  shortestPassword: 8,
  longestPassword: 128,
  defaultPage: 50,
  largestPage: 200,
  overlapsShown: 10,
} as const;
