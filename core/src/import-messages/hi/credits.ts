import type { credits as english } from '../en/credits';
import type { Translated } from '../topics';

export const credits: Translated<typeof english> = {
  faults: {
    'credit-differs':
      'यह जमा पहले से {{days}} दिन के साथ दर्ज है। दर्ज जमा बदला नहीं जाता: अंतर को दूसरी आदेश संख्या से दर्ज करें।',
    'credit-before-stated':
      '{{year}} का प्रारंभिक शेष दर्ज है, इसलिए उससे पहले की तारीख का जमा उस वर्ष तक नहीं पहुँचेगा। {{year}} या बाद की तारीख लिखें।',
  },
  notes: {
    'like-credits': 'इनके खाते में इसी प्रकार, तारीख और दिनों का जमा दूसरी आदेश संख्या से दर्ज है; दोनों जुड़ेंगे: {{people}}।',
  },
  fields: {},
  remedies: {},
};
