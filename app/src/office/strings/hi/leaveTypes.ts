import type { Translation } from '../../../strings/translation';
import type { leaveTypes as english } from '../en/leaveTypes';

export const leaveTypes: Translation<typeof english> = { leaveTypes: { title: 'अवकाश के प्रकार' } };
