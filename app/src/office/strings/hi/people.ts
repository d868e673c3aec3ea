import type { Translation } from '../../../strings/translation';
import type { people as english } from '../en/people';

export const people: Translation<typeof english> = {
  people: {
    search: 'नाम, कोड या कार्यालय',
    example: 'आशा, 1042',
    none: 'आपके दायरे में ऐसा कोई नाम नहीं मिला।',
  },
  person: {
    left: 'कार्यमुक्त',
    account: 'खाता',
    signedIn: 'साइन इन किया है',
    neverSignedIn: 'कभी साइन इन नहीं किया',
    own: 'यह आपका अपना अभिलेख है। इसे केवल दूसरे लिपिक द्वारा बदला जा सकता है।',
    clerk: 'ये लिपिक हैं। इनका साइन इन कोड सर्वर संचालक से मिलेगा।',
    log: 'कार्य-लॉग में देखें',
    officer: 'रिपोर्टिंग अधिकारी',
    noOfficer: 'कोई नहीं',
    staff: 'इनके अधीन कर्मचारी',
    balances: 'अवकाश शेष',
    noBalances: 'कोई शेष दर्ज नहीं है।',
    year: 'वर्ष',
    opening: 'प्रारंभिक',
    used: 'लिया गया',
    pending: 'लंबित',
    available: 'उपलब्ध',
    yearEnded: '{{carried}} अग्रेनीत, {{lapsed}} व्यपगत',
    credit: 'दिन जमा करें या काटें',
    applications: 'अवकाश और दौरे',
    noApplications: 'अभी कोई नहीं।',
    status: 'स्थिति',
    actions: 'बदलाव',
    with: '{{name}} के पास',
    taken: 'लिया गया: {{dates}}',
  },
  officer: {
    title: 'अधिकारी बदलें',
    new: 'नए रिपोर्टिंग अधिकारी',
    reassign: 'लंबित और अभी समाप्त न हुए आवेदन भी भेजें',
    promise: 'अब से {{name}} के आवेदन चुने गए अधिकारी के पास जाएँगे।',
    done: 'रिपोर्टिंग अधिकारी का बदलाव दर्ज हो गया। भेजे गए आवेदन: {{applications}}।',
  },
  reassign: {
    title: 'आवेदन इन अधिकारी को भेजें',
    promise: '{{name}} के लंबित और अभी समाप्त न हुए आवेदन वर्तमान रिपोर्टिंग अधिकारी के पास जाएँगे।',
    done: 'भेजे गए आवेदन: {{applications}}।',
  },
};
