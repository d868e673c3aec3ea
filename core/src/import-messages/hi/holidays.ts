import type { holidays as english } from '../en/holidays';
import type { Translated } from '../topics';

export const holidays: Translated<typeof english> = {
  faults: {},
  notes: {
    'unknown-offices':
      'इन कार्यालयों में कोई कर्मचारी नहीं है, इसलिए इनकी छुट्टियाँ अभी किसी पर लागू नहीं होतीं: {{offices}}।',
  },
  fields: {
    date: 'तारीख',
  },
  remedies: {},
};
