import type { leaveTypes as english } from '../en/leave-types';
import type { Translated } from '../topics';

export const leaveTypes: Translated<typeof english> = {
  faults: {
    'unknown-type': 'अवकाश का यह प्रकार पहचाना नहीं गया। दर्ज कोड ये हैं: {{codes}}।',
    'many-types': 'एक विभाग में अवकाश के अधिकतम {{limit}} प्रकार हो सकते हैं।',
    'no-types': 'अवकाश का यह प्रकार पहचाना नहीं गया। अवकाश के प्रकार पहले, या इसी फ़ाइल के साथ, अपलोड करें।',
    'limit-without-carrying':
      '{{type}} में carry_limit है, इसलिए carries_forward "हाँ" होना चाहिए। दोनों में से एक बदलें।',
    'carrying-without-balance':
      '{{type}} का अपना कोई शेष नहीं है जो अग्रेनीत हो। carries_forward बदलें, या needs_balance और charged_to।',
    'charged-without-balance':
      '{{type}} में charged_to है, इसलिए needs_balance "हाँ" होना चाहिए। दोनों में से एक बदलें।',
    'rate-without-other-type': '{{type}} में charge_rate है, इसलिए charged_to में कोई दूसरा प्रकार लिखें।',
    'charged-to-no-balance': '{{type}} के दिन {{other}} से कटते हैं, पर उसका अपना कोई शेष नहीं होगा।',
    'no-own-balance': '{{type}} का अपना कोई शेष नहीं है, इसलिए इसमें प्रारंभिक शेष या जमा दर्ज नहीं होता।',
    'alters-balance':
      'इससे {{employee}}, {{type}} {{year}} का शेष बदलता है: उपलब्ध दिन {{before}} से {{after}} हो जाएँगे। [[overwrite]]',
    'carrying-into-stated':
      '{{type}} के आने वाले वर्षों के प्रारंभिक शेष पहले से दर्ज हैं ({{count}}, जैसे {{year}} में {{employee}} का), और उनके ऊपर कुछ अग्रेनीत नहीं होता। यदि वे केवल जमा के दिन हैं, तो हर प्रारंभिक शेष में "हटाएँ" लिखें और वे दिन "अवकाश जमा" में अपलोड करें। [[overwrite]]',
    'not-a-period': '"वार्षिक" या "छमाही" लिखें।',
    'not-a-usual-credit': 'सामान्य जमा 0 दिन से अधिक होना चाहिए। न हो तो खाली छोड़ें।',
    'crediting-without-balance':
      '{{type}} का अपना कोई शेष नहीं है जिसमें जमा हो। credited में "हटाएँ" लिखें और credit_days खाली छोड़ें, या needs_balance और charged_to बदलें।',
    'type-exists': 'इस कोड का अवकाश पहले से दर्ज है।',
    'carrying-not-said':
      'इससे {{employee}} को {{type}} का दूसरा वर्ष मिलेगा, पर विभाग ने नहीं बताया है कि इसके बचे दिन अगले वर्ष में जुड़ते हैं या नहीं। [[sayCarrying]]',
    'credited-not-said':
      '30 जून को {{employee}} का {{type}} सीमा से ऊपर था, पर विभाग ने नहीं बताया है कि यह वार्षिक जमा होता है या छमाही। छमाही हो तो सीमा से ऊपर के दिन पहले व्यपगत होते हैं। [[sayCredited]]',
  },
  notes: {
    'carrying-unknown':
      'यह नहीं बताया गया है कि इनके बचे दिन अगले वर्ष में जुड़ते हैं या नहीं, इसलिए अभी किसी को इनका दूसरा वर्ष नहीं दिया जा सकता: {{types}}। [[sayCarrying]]',
    'said-for-every-year': '{{type}} का यह नियम हर वर्ष पर लागू होगा, बीते वर्षों पर भी।',
    'changed-for-every-year':
      '{{type}} का बदला हुआ नियम हर वर्ष पर लागू होगा, बीते वर्षों पर भी। गलती सुधारने के लिए यही ठीक है। नियम केवल अब से बदलना हो, तो पहले हर कर्मचारी का 1 जनवरी का अग्रेनीत शेष दर्ज करें। [[broughtForward]]',
    'desk-setting-kept':
      'इनका एक नियम डेस्क पर बाद में बदला जा चुका है, इसलिए उसे वैसा ही रखा गया: {{types}}। पुराना नियम लौटाना हो तो: [[overwrite]]',
    'type-retired': 'अब कोई {{type}} के लिए आवेदन नहीं कर सकेगा। पहले के आवेदन वैसे ही रहेंगे।',
    'types-read': 'अवकाश के प्रकार इस तरह पढ़े गए: {{types}}।',
  },
  fields: {
    code: 'कोड',
    name_hi: 'हिन्दी में नाम',
    allows_half_day: 'आधा दिन',
    max_days_per_application: 'एक बार में अधिकतम दिन',
    carries_forward: 'अगले वर्ष में जुड़ता है',
    carry_limit: 'आगे ले जाने की सीमा',
    credited: 'जमा होता है',
    yearly: 'वार्षिक',
    'half-yearly': 'छमाही',
    credit_days: 'सामान्य जमा',
    enters_book: 'सेवा पुस्तिका में दर्ज होता है',
    counts_holidays: 'छुट्टियाँ गिनी जाती हैं',
    needs_balance: 'शेष ज़रूरी है',
    charged_to: 'किस शेष से कटता है',
    charge_rate: 'हर दिन पर कटने वाले दिन',
    offered: 'उपलब्ध',
  },
  remedies: {
    sayCarrying: 'पूरे विभाग के लिपिक "अवकाश के प्रकार" में इसका उत्तर दे सकते हैं।',
    sayCredited: 'पूरे विभाग के लिपिक "अवकाश के प्रकार" में इसका उत्तर दे सकते हैं।',
    broughtForward: 'वे आँकड़े इसी पूर्वावलोकन से डाउनलोड करें, और इसकी पुष्टि से पहले अपलोड करें।',
  },
};
