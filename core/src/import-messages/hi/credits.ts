import type { credits as english } from '../en/credits';
import type { Translated } from '../topics';

export const credits: Translated<typeof english> = {
  faults: {
    'credit-differs':
      'यह जमा पहले से {{days}} दिन के साथ दर्ज है। बदलना हो तो डेस्क पर इसे वापस लें और वहीं दोबारा दर्ज करें।',
    'credit-was-withdrawn': 'यह जमा वापस लिया जा चुका है, और फ़ाइल से दोबारा दर्ज नहीं होता। इसे डेस्क पर दर्ज करें।',
    'credit-before-stated':
      '{{year}} का प्रारंभिक शेष दर्ज है, इसलिए उससे पहले की तारीख का जमा उस वर्ष तक नहीं पहुँचेगा। {{year}} या बाद की तारीख लिखें।',
    'credit-held':
      '{{employee}} का {{type}} का प्रारंभिक शेष {{asOn}} का है, इसलिए उस दिन से पहले का जमा उसमें शामिल है। यदि शामिल नहीं है: [[overwrite]]',
    'order-on-other-date':
      '{{employee}} के खाते में यह आदेश {{date}} की तारीख पर पहले से दर्ज है। यदि यह वही नहीं, अलग जमा है: [[overwrite]]',
  },
  notes: {
    'like-credits': 'इनके खाते में इसी प्रकार, तारीख और दिनों का जमा दूसरी आदेश संख्या से दर्ज है; दोनों जुड़ेंगे: {{people}}।',
    'withdrawn-credits': 'ये जमा डेस्क पर वापस लिए जा चुके हैं, और दोबारा दर्ज नहीं होंगे: {{people}}।',
    'own-deduction':
      'जिनके साथ आपने अपने खाते में भी जमा किया था, उनमें से अधिकांश की कटौती हो रही है, इसलिए आपके {{type}} से भी {{days}} दिन कटेंगे।',
  },
  fields: {},
  remedies: {},
};
