import type { Translation } from '../../../strings/translation';
import type { credits as english } from '../en/credits';

export const credits: Translation<typeof english> = {
  credit: {
    help: 'सभी को, या एक पदनाम को, एक आदेश के दिन दें। पहले पूर्वावलोकन दिखेगा।',
    helpOne: 'केवल इनके लिए दिन जमा करें या काटें। पहले पूर्वावलोकन दिखेगा।',
    days: 'दिन (कटौती हो तो जैसे -10)',
    note: 'टिप्पणी (वैकल्पिक)',
    add: {
      promise: 'आदेश {{order}} से, तारीख {{date}} पर, {{people}} के खाते में {{days}} का {{type}} जमा होगा।',
      done: '{{people}} के खाते में {{days}} का {{type}} जमा हो गया।',
    },
    deduct: {
      promise: 'आदेश {{order}} से, तारीख {{date}} पर, {{people}} के खाते से {{days}} का {{type}} काटा जाएगा।',
      done: '{{people}} के खाते से {{days}} का {{type}} काटा गया।',
    },
    blocked: 'ऐसे कर्मचारियों की संख्या: {{n}}। यहाँ अधिकतम दस नाम दिए गए हैं।',
    nothing: 'जोड़ने के लिए कुछ नहीं है।',
    unchanged: 'इस आदेश से पहले ही दर्ज, इसलिए दोबारा दर्ज नहीं: {{n}}।',
    similar:
      'इस छमाही में {{date}} के आदेश {{order}} से {{people}} के लिए {{days}} की प्रविष्टि पहले से है। जाँच लें कि यह वही तो नहीं।',
  },
};
