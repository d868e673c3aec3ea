/** The first key of each two-key advisory lock, which keeps the kinds of lock apart. */
export const advisoryLocks = { migration: 1, applicant: 2, import: 3, signIn: 4, account: 5 } as const;
