import type { Translation } from '../../../strings/translation';
import type { leaveTypes as english } from '../en/leaveTypes';

export const leaveTypes: Translation<typeof english> = {
  leaveTypes: {
    help: 'ये नियम पूरे विभाग पर लागू हैं। पुष्टि से पहले दिखेगा कि बदलाव से किसका शेष कितना बदलता है।',
    readOnly: 'ये नियम पूरे विभाग पर लागू हैं, इसलिए इन्हें केवल पूरे विभाग के लिपिक बदल सकते हैं।',
    add: 'नया प्रकार जोड़ें',
    edit: 'बदलें',
    retire: 'समाप्त करें',
    retired: 'समाप्त',
    offerAgain: 'फिर से चालू करें',
    code: 'छोटा कोड, जैसे EL',
    name: 'अंग्रेज़ी में नाम',
    nameHi: 'हिन्दी में नाम (वैकल्पिक)',
    ask: {
      source: 'इसके दिन कहाँ से कटते हैं?',
      carriesForward: 'क्या बचे दिन अगले वर्ष में जुड़ते हैं?',
      carryLimit: 'अधिकतम कितने दिन आगे जाते हैं?',
      credited: 'यह कब-कब जमा होता है?',
      creditDays: 'हर बार आम तौर पर कितने दिन जमा होते हैं?',
      otherType: 'यह किस अवकाश के शेष से कटता है?',
      chargeRate: 'हर दिन के बदले उससे कितने दिन कटते हैं?',
      allowsHalfDay: 'क्या आधा दिन लिया जा सकता है?',
      maxDaysPerApplication: 'एक बार में अधिकतम कितने दिन?',
      countsHolidays: 'क्या बीच के रविवार और छुट्टियाँ अवकाश में गिनी जाती हैं?',
      entersBook: 'क्या यह सेवा पुस्तिका में दर्ज होता है?',
    },
    answer: {
      yes: 'हाँ',
      no: 'नहीं',
      unsaid: 'बताया नहीं गया',
      own: 'इसके अपने शेष से',
      other: 'दूसरे अवकाश के शेष से',
      none: 'शेष की ज़रूरत नहीं',
      'half-yearly': 'हर छमाही',
      yearly: 'वर्ष में एक बार',
      usual: 'हाँ, यदि आधा दिन नहीं मिलता और छुट्टियाँ गिनी जाती हैं',
    },
    blank: {
      carryLimit: 'कोई सीमा नहीं',
      creditDays: 'बताया नहीं गया',
      chargeRate: '1',
      maxDaysPerApplication: 'कोई सीमा नहीं',
    },
    answerNow: 'अभी उत्तर दें',
    untilSaid: 'उत्तर मिलने तक आदेश में वे कर्मचारी छूट जाएँगे जिनके दिन इस पर निर्भर हैं।',
    whoSays:
      'इसका उत्तर पूरे विभाग के लिपिक या सर्वर चलाने वाले दे सकते हैं। तब तक आदेश में वे कर्मचारी छूट जाएँगे जिनके दिन इस पर निर्भर हैं।',
    broughtForward: '{{type}} का अग्रेनीत शेष डाउनलोड करें',
  },
};
