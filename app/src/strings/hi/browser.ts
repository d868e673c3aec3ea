import type { browser as english } from '../en/browser';
import type { Translation } from '../translation';

export const browser: Translation<typeof english> = {
  device: {
    own: 'यह मेरा अपना फ़ोन है',
    ownHelp: 'आप साइन इन रहेंगे, और साइन आउट करने तक आपके अभिलेख और मसौदे यहीं रहेंगे।',
    sharedHelp: 'साझा कंप्यूटर पर इसे खाली छोड़ें। तब टैब बंद करते ही आप साइन आउट हो जाएँगे।',
  },
};
