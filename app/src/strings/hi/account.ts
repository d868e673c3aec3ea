import type { account as english } from '../en/account';
import type { Translation } from '../translation';

export const account: Translation<typeof english> = {
  signIn: {
    title: 'साइन इन करें',
    employeeCode: 'कर्मचारी कोड',
    password: 'पासवर्ड',
    oneTimeCode: 'एक बार का कोड',
    showPassword: 'पासवर्ड दिखाएँ',
    hidePassword: 'पासवर्ड छिपाएँ',
    useCode: 'एक बार का कोड डालें',
    usePassword: 'पासवर्ड डालें',
    help: 'पहला साइन इन है, या पासवर्ड याद नहीं? एक बार के कोड के लिए {{contact}} से संपर्क करें।',
    expired: 'आपका सत्र समाप्त हो गया है। फिर साइन इन करें। आपका लिखा हुआ सुरक्षित है।',
  },
  password: {
    change: 'पासवर्ड बदलें',
    choose: 'पासवर्ड चुनें',
    chooseWhy: 'आपका एक बार का कोड इस्तेमाल हो चुका है। आगे साइन इन करने के लिए पासवर्ड चुनें।',
    current: 'मौजूदा पासवर्ड',
    new: 'नया पासवर्ड',
    repeat: 'नया पासवर्ड दोबारा',
    rule: 'कम से कम {{limit}} अक्षर। कुछ शब्द जोड़कर अच्छा पासवर्ड बनता है।',
    save: 'पासवर्ड सहेजें',
    chosen: 'पासवर्ड सहेज लिया गया।',
    earlierSaved: 'पिछली कोशिश में चुना गया पासवर्ड सहेज लिया गया था। वही इस्तेमाल करें, या प्रोफ़ाइल में उसे बदलें।',
    unconfirmed: 'नया पासवर्ड सहेजे जाने की पुष्टि नहीं हो सकी। पता करने के लिए वही पासवर्ड फिर सहेजें।',
    saved: 'पासवर्ड सहेज लिया गया। आपके दूसरे डिवाइस साइन आउट कर दिए गए हैं।',
  },
  profile: {
    title: 'प्रोफ़ाइल',
    employeeCode: 'कर्मचारी कोड',
    office: 'कार्यालय',
    department: 'विभाग',
    officer: 'रिपोर्टिंग अधिकारी',
    signOut: 'साइन आउट करें',
    signOutTitle: 'साइन आउट करें?',
    signOutBody: 'आपके अभिलेख और मसौदे इस डिवाइस से हटा दिए जाएँगे।',
    stay: 'साइन इन रहने दें',
  },
};
