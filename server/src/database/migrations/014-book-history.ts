/** What service books said before, and the mistakes that their owners report. */
export const bookHistory = `
`;
