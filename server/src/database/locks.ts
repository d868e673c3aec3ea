/** The first key of each two-key advisory lock, which keeps the kinds of lock apart. */
export const advisoryLocks = {
  migration: 1,
  applicant: 2,
  import: 3,
  account: 4,
  newCodes: 5,
  forwarding: 6,
  deskRequest: 9,
} as const;

/** SQL that takes the transaction-level lock of that kind for the value of an SQL expression. */
export const lockFor = (kind: keyof typeof advisoryLocks, expression: string): string =>
  `pg_advisory_xact_lock(${advisoryLocks[kind]}, hashtext((${expression})::text))`;
