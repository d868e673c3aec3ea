import type { Translation } from '../../../strings/translation';
import type { leave as english } from '../en/leave';

export const leave: Translation<typeof english> = {
  paperLeave: {
    available: '{{type}} {{year}}, उपलब्ध',
    maximumPassed: 'इस प्रकार में एक बार में अधिकतम {{days}} मिलते हैं, और यह उससे अधिक है। आदेश जाँच लें।',
    shortened: 'घटाया गया: {{days}} में से {{taken}}',
    overlap: 'इन तारीखों पर इस कर्मचारी का {{what}} पहले से दर्ज है ({{dates}})।',
  },
  record: {
    title: 'कागज़ पर स्वीकृत अवकाश दर्ज करें',
    from: 'पहला दिन',
    to: 'अंतिम दिन',
    promise: '{{name}} के लिए {{dates}} का {{type}} स्वीकृत के रूप में दर्ज होगा।',
    done: 'संख्या {{number}} पर दर्ज: {{dates}}, {{days}}।',
  },
  correct: {
    title: 'संशोधन',
    from: 'पहला दिन जो नहीं लिया गया',
    reason: 'कारण, जो कर्मचारी को दिखेगा',
    promise: { leave: '{{dates}} का अवकाश रद्द होगा।', tour: '{{dates}} का दौरा रद्द होगा।' },
    done: 'संशोधन हो गया। अब ली गई तारीखें: {{dates}}।',
    doneWhole: 'संशोधन हो गया। इसका कोई दिन नहीं लिया गया।',
  },
  changeKind: {
    title: 'प्रकार बदलें',
    type: 'अवकाश का नया प्रकार',
    from: 'नए प्रकार का पहला दिन',
    promise: '{{dates}} का अवकाश {{type}} में बदलेगा।',
  },
};
