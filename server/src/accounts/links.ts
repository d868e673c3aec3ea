/** SQL that holds while a session's or token's employee is active and still linked to its account. */
export const stillSignedIn = (holder: string, employee: string): string =>
  `${employee}.id = ${holder}.employee_id and ${employee}.active
   and (upper(${employee}.auth_subject), ${employee}.session_epoch)
     is not distinct from (${holder}.subject, ${holder}.session_epoch)`;

/** SQL that holds for the one account that opens an employee's record. */
export const opens = (account: string, employee: string): string =>
  `${account}.employee_id = ${employee}.id and ${account}.subject = upper(${employee}.auth_subject)`;

const hasNoAccountWith = (employee: string, condition: string) => `not exists (
  select from accounts own where ${opens('own', employee)} and (own.password_hash is not null or ${condition}))`;

/** SQL that holds for an employee with neither a password nor a code that is live at a moment. */
export const withoutAccess = (employee: string, now: string): string =>
  hasNoAccountWith(employee, `own.code_expires_at > ${now}`);

export const neverSignedIn = (employee: string): string => hasNoAccountWith(employee, 'own.has_signed_in');
