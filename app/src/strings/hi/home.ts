import type { home as english } from '../en/home';
import type { Translation } from '../translation';

export const home: Translation<typeof english> = {
  home: {
    title: 'मुख्य पृष्ठ',
    left: '{{opening}} में से {{available}} शेष',
    pending: '{{days}} लंबित',
    usable: 'केवल {{usable}} दिन लिए जा सकते हैं: बाकी आगे के वर्ष के लिए चाहिए',
    notRecorded: '{{year}} के लिए दर्ज नहीं',
    applyHint: 'इस अवकाश का आवेदन खुलेगा',
    approvals: 'लंबित स्वीकृतियाँ ({{count}})',
    approvalsSplit: '{{leave}}, {{tours}}',
    leaveCount: 'अवकाश: {{count}}',
    tourCount_one: 'दौरा: {{count}}',
    tourCount_other: 'दौरे: {{count}}',
    nothingWaiting: 'आपके पास कोई आवेदन लंबित नहीं',
    onLeave: 'आज अवकाश पर',
    nextLeave: 'अगला अवकाश',
    draftHelp: 'अभी भेजा नहीं गया। पूरा करने के लिए खोलें।',
    ownPending: '{{count}} लंबित',
    nonePending: 'कोई लंबित नहीं',
    sections: 'नौ भाग',
    desk: 'कार्यालय डेस्क',
    deskHelp: 'कर्मचारी, अवकाश जमा, अपलोड और रिपोर्ट',
    apply: 'अवकाश के लिए आवेदन करें',
  },
};
