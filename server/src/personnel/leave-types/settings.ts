/** Each setting's type, and what a new leave type has when its file lacks the column. */
export const SETTINGS = {
  name: ['text', 'null'],
  name_hi: ['text', 'null'],
  allows_half_day: ['boolean', 'false'],
  max_days_per_application: ['integer', 'null'],
  carries_forward: ['boolean', 'null'],
  carry_limit: ['numeric', 'null'],
  credited: ['text', 'null'],
  credit_days: ['numeric', 'null'],
  counts_holidays: ['boolean', 'true'],
  needs_balance: ['boolean', 'true'],
  charged_to: ['text', 'null'],
  charge_rate: ['integer', '1'],
  enters_book: ['boolean', 'null'],
  offered: ['boolean', 'true'],
};
export const NAMES = Object.keys(SETTINGS);

/** SQL for a setting as a preview's line has it. */
export const shown = (row: string, name: string) =>
  ['carry_limit', 'credit_days'].includes(name) ? `trim_scale(${row}.${name})` : `${row}.${name}`;
