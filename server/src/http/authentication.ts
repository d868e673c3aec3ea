export { bearerToken } from './access.js';

export const checkedInQuery = { access: 'employee-in-query' } as const;
