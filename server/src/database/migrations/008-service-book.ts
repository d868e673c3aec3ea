export const serviceBook = '';
