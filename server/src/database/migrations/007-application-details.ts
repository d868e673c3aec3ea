export const applicationDetails = '';
