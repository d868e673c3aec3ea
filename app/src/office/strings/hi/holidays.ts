import type { Translation } from '../../../strings/translation';
import type { holidays as english } from '../en/holidays';

export const holidays: Translation<typeof english> = { holidays: { title: 'छुट्टियाँ' } };
