export const office = '';
