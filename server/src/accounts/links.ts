/** SQL that holds while a session's or token's employee is active and still linked to its account. */
export const stillSignedIn = (holder: string, employee: string): string =>
  `${employee}.id = ${holder}.employee_id and ${employee}.active
   and upper(${employee}.auth_subject) is not distinct from ${holder}.subject`;
