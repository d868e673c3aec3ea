import type { holidays as english } from '../en/holidays';
import type { Translated } from '../topics';

export const holidays: Translated<typeof english> = {
  faults: {},
  notes: {
    'holiday-removed': 'यह कार्य दिवस बन जाएगा।',
    'holidays-kept':
      'जैसे दर्ज हैं वैसे ही रखी गईं, क्योंकि डेस्क पर ये छुट्टियाँ बाद में बदली गई हैं: {{holidays}}। [[overwrite]]',
    'unknown-offices':
      'इन कार्यालयों में कोई कर्मचारी नहीं है, इसलिए इनकी छुट्टियाँ अभी किसी पर लागू नहीं होतीं: {{offices}}।',
  },
  fields: {
    date: 'तारीख',
  },
  remedies: {},
};
