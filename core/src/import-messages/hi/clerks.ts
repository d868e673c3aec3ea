import type { clerks as english } from '../en/clerks';
import type { Translated } from '../topics';

export const clerks: Translated<typeof english> = {
  faults: {
    'outside-scope':
      'यह पंक्ति आपके कर्मचारियों में नहीं आएगी। कोड जाँचें, और अपने कर्मचारियों में से ही रिपोर्टिंग अधिकारी लिखें।',
    'clerk-as-officer': 'किसी को अपने ही अधीन नहीं किया जा सकता। यह काम किसी दूसरे लिपिक से कराएँ।',
    'table-needs-all': '"{{table}}" अपलोड करने के लिए पूरे विभाग का अधिकार चाहिए।',
    'column-needs-all': 'यह कॉलम अपलोड करने के लिए पूरे विभाग का अधिकार चाहिए। इसे हटा दें।',
  },
  notes: {
    'own-rows': '"{{table}}" में आपकी अपनी पंक्तियाँ छोड़ दी गईं। उन्हें किसी दूसरे लिपिक से अपलोड कराएँ।',
    'clerks-kept':
      'लिपिक का कोड, auth_subject और सक्रिय होना यहाँ से नहीं बदलता। इनके लिए यह बदलाव छोड़ दिया गया: {{people}}।',
    'officer-kept': 'इनके रिपोर्टिंग अधिकारी आपके कर्मचारियों में से नहीं हैं, इसलिए उन्हें बदला नहीं गया: {{people}}।',
  },
  fields: {},
  remedies: {},
};
