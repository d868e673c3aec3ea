import type { Translation } from '../../../strings/translation';
import type { upload as english } from '../en/upload';

export const upload: Translation<typeof english> = {
  upload: {
    drop: 'Excel या CSV फ़ाइलें यहाँ छोड़ें। पुष्टि से पहले कुछ सहेजा नहीं जाता।',
    choose: 'फ़ाइलें चुनें',
    remove: '{{name}} हटाएँ',
    tooLarge: 'एक बार में अधिकतम {{files}} फ़ाइलें और {{megabytes}} MB। इन्हें भागों में भेजें।',
    unreadable: 'इसे पढ़ा नहीं जा सका। फ़ोल्डर नहीं, फ़ाइलें चुनें।',
    templates: 'खाली प्रारूप',
    templatesHelp:
      'हर प्रारूप Excel में शीर्षकों के साथ खुलता है। कोड के कॉलम Text में रखें, ताकि शुरू के शून्य बने रहें, और वर्कबुक के रूप में सहेजें।',
    faults_one: '{{n}} गलती। कुछ सहेजा नहीं गया।',
    faults_other: '{{n}} गलतियाँ। कुछ सहेजा नहीं गया।',
    fix: 'इन्हें Excel में ठीक करें, सहेजें और फ़ाइल फिर से चुनें।',
    more: 'और {{n}} अन्य।',
    file: 'फ़ाइल',
    row: 'पंक्ति',
    column: 'कॉलम',
    value: 'मान',
    fault: 'क्या गलत है',
    notSaved: 'ये बदलाव होंगे। अभी कुछ सहेजा नहीं गया है।',
    unchanged: 'इन फ़ाइलों से कुछ नहीं बदलता।',
    stale: 'पूर्वावलोकन के बाद अभिलेख बदल गए, इसलिए कुछ सहेजा नहीं गया। यह नया पूर्वावलोकन पढ़ें।',
    saved: 'सहेज लिया गया।',
    changes: 'कर्मचारियों और शेष में बदलाव (हर एक के अधिकतम 100)',
  },
};
