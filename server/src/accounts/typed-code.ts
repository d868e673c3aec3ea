import { DEVANAGARI_DIGITS } from '@employee-records/core';

/** SQL for an employee code in the one form that all its spellings share. */
export const foldedCode = (typed: string): string =>
  `upper(translate(${typed}, '${DEVANAGARI_DIGITS}', '0123456789'))`;

/** SQL for the employee whom a typed code names. A code stored in the digits as typed comes first. */
export const employeeWithCode = (typed: string): string => `(
  select * from employees where upper(employee_code) = any (array[upper(${typed}), ${foldedCode(typed)}])
  order by upper(employee_code) = upper(${typed}) desc limit 1)`;
