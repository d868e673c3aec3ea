import type { Translation } from '../../../strings/translation';
import type { book as english } from '../en/book';

export const book: Translation<typeof english> = {
  books: {
    title: 'सेवा पुस्तिकाएँ',
    help: 'पूरे हो चुके अवकाश और दौरे हर कर्मचारी के अवकाश इतिहास और दौरा इतिहास में दर्ज होते हैं। कुछ भी दो बार दर्ज नहीं होता।',
    full: 'सेवा पुस्तिका भर जाने से दर्ज नहीं हुईं: {{tooLarge}}।',
    enter: 'पूरे हुए अवकाश और दौरे दर्ज करें',
    promise: 'नई प्रविष्टियाँ: {{added}}। संशोधन के कारण सुधरेंगी: {{changed}}। पहले से दर्ज: {{unchanged}}।',
    done: 'जोड़ी गई प्रविष्टियाँ: {{added}}। सुधारी गईं: {{changed}}।',
  },
};
