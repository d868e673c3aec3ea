import type { Translation } from '../../../strings/translation';
import type { balances as english } from '../en/balances';

export const balances: Translation<typeof english> = {
  balances: { title: 'अवकाश लेखा', open: 'देखें और प्रिंट करें', close: 'बंद करें', unused: '{{days}} नहीं लिए गए' },
};
