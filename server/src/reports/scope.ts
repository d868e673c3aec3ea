/** Whom a report covers: SQL that gives employee ids, with the values of its `$1`, `$2`… */
export interface Scope {
  select: string;
  values: unknown[];
}

/** SQL that is true for an employee's id in the scope. Without one, that is everyone's. */
export const inScope = (employeeId: string, scope?: Scope): string =>
  scope ? `${employeeId} in (${scope.select})` : 'true';
