export const credentials = '';
