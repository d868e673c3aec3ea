export const leaveAccount = '';
