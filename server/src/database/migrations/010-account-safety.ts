/** Who issued each sign-in code, sessions on shared computers, and clerks' grants. */
export const accountSafety = `
`;
