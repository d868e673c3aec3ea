/** The leave account by half-years, with late changes derived. */
export const halfYears = `
`;
