import type { Translation } from '../../../strings/translation';
import type { holidays as english } from '../en/holidays';

export const holidays: Translation<typeof english> = {
  holidays: {
    year: 'वर्ष',
    dated: '{{year}} की छुट्टियाँ',
    none: 'इस वर्ष की कोई छुट्टी दर्ज नहीं है।',
    weekly: 'साप्ताहिक छुट्टियाँ',
    sundays: 'रविवार को हमेशा छुट्टी रहती है।',
    onlyAll: 'छुट्टियाँ केवल सभी कर्मचारियों का लिपिक बदल सकता है।',
    add: 'छुट्टी जोड़ें',
    addWeekly: 'साप्ताहिक छुट्टी जोड़ें',
    edit: 'तारीख या नाम बदलें',
    remove: 'हटाएँ',
    actions: 'बदलें',
    when: 'कब',
    weekday: 'सप्ताह का दिन',
    week: 'महीने का सप्ताह',
    nameHi: 'हिन्दी में नाम (वैकल्पिक)',
    weeks: { every: 'हर', first: 'पहला', second: 'दूसरा', third: 'तीसरा', fourth: 'चौथा', fifth: 'पाँचवाँ' },
    touched: 'इसका असर पहले से गिने जा चुके अवकाश पर पड़ता है',
    touchedHelp: 'जिस अवकाश को दोबारा गिनना है, उस पर निशान लगाएँ। बाकी के दिन वही रहेंगे।',
    recountAll: 'इन सभी को दोबारा गिनें',
    leave: '{{person}}, {{number}}, {{dates}}: {{before}} से {{after}}',
    own: 'यह अवकाश आपका अपना है, इसलिए इसकी गिनती वही रहेगी।',
    recounted: 'दोबारा गिने गए आवेदन: {{n}}।',
    short: 'शेष कम होने के कारण दोबारा नहीं गिने गए: {{names}}',
  },
};
