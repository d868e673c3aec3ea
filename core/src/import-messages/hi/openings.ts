import type { openings as english } from '../en/openings';
import type { Translated } from '../topics';

export const openings: Translated<typeof english> = {
  faults: {
    'lower-opening':
      'यह दर्ज प्रारंभिक शेष {{stored}} से कम है ({{employee}}, {{type}} {{year}}): उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। [[overwrite]]',
    'below-brought-forward':
      'इस वर्ष में पहले से {{brought}} दिन अग्रेनीत हैं ({{employee}}, {{type}} {{year}}), और प्रारंभिक शेष उनकी जगह ले लेगा: उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। दिन जोड़ने हों तो "अवकाश जमा" अपलोड करें। यदि वर्ष की पूरी पात्रता यही है: [[overwrite]]',
    'raises-lowered-opening':
      'यह प्रारंभिक शेष पिछली बार {{earlier}} से घटाया गया था ({{employee}}, {{type}} {{year}}), इसलिए यह पुरानी फ़ाइल हो सकती है: उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। [[overwrite]]',
    'removes-opening':
      'इससे दर्ज प्रारंभिक शेष {{stored}} हट जाएगा ({{employee}}, {{type}} {{year}}): उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। [[overwrite]]',
    'rollover-below-zero':
      'इससे वे दिन अगले वर्ष में जाते हैं जो लिए जा चुके हैं: {{employee}}, {{type}} {{year}} में {{after}} बचेंगे। दोनों प्रारंभिक शेष वैसे ही रहने दें; अवकाश के प्रकार में carries_forward से दिन अपने आप अग्रेनीत होते हैं।',
    'rollover-while-pending':
      'इससे दिन अगले वर्ष में जाते हैं जबकि {{pending}} दिन लंबित हैं ({{employee}}, {{type}} {{year}}); आवेदन अस्वीकृत हुआ तो वे पीछे छूट जाएँगे। दोनों प्रारंभिक शेष वैसे ही रहने दें; अवकाश के प्रकार में carries_forward से दिन अपने आप अग्रेनीत होते हैं।',
    'leaves-fewer-days':
      'इससे दिन घट जाते हैं ({{employee}}, {{type}} {{year}}): उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। [[overwrite]]',
    'deduction-below-zero':
      'यह कटौती बचे हुए दिनों से अधिक है ({{employee}}, {{type}} {{year}}): उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। [[overwrite]]',
    'as-on-other-year':
      '{{year}} के प्रारंभिक शेष की तिथि {{year}} में ही होनी चाहिए। पिछले वर्ष के अंत का शेष हो तो 1 जनवरी {{year}} लिखें।',
  },
  notes: {
    'pending-on-top':
      'पिछले वर्ष का अवकाश अभी लंबित है, और निर्णय होने तक इन प्रारंभिक शेषों में से अलग से रोका जाएगा: {{balances}}। शेष लिखते समय उसे न घटाएँ।',
    'takes-days': 'घटने वाले दिन: {{days}}।',
    overdraws: 'शेष शून्य से {{days}} दिन नीचे चला जाएगा।',
    'lapses-mid-year': 'सीमा से ऊपर के दिन जो 30 जून को व्यपगत होंगे: {{days}}।',
    'future-openings':
      '{{balances}} के लिए लिखे प्रारंभिक शेष के ऊपर कुछ अग्रेनीत नहीं होगा। अग्रेनीत दिनों में और दिन जोड़ने हों तो "अवकाश जमा" अपलोड करें।',
    'credits-on-top': 'उसी वर्ष में जमा किए गए दिन इन प्रारंभिक शेषों के ऊपर जुड़ते हैं: {{balances}}।',
  },
  fields: {
    opening: 'प्रारंभिक शेष',
    as_on: 'शेष की तिथि',
    credit: 'जमा',
    available: 'उपलब्ध',
  },
  remedies: {},
};
