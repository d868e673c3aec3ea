import type { common as english } from '../en/common';
import type { Translation } from '../translation';

export const common: Translation<typeof english> = {
  appName: 'कर्मचारी अभिलेख',
  defaultHelpContact: 'अपने कार्यालय की स्थापना शाखा',
  common: {
    back: 'वापस',
    refresh: 'ताज़ा करें',
    retry: 'फिर कोशिश करें',
    loading: 'लोड हो रहा है',
    close: 'बंद करें',
    done: 'ठीक है',
    view: 'देखें',
    language: 'भाषा',
    clear: 'मिटाएँ',
    search: 'खोजें',
    optional: '{{label}} (वैकल्पिक)',
    characters: '{{used}} / {{limit}}',
    pair: '{{first}} · {{second}}',
    counted: '{{label}} ({{count}})',
  },
  units: {
    days_one: '{{count}} दिन',
    days_other: '{{count}} दिन',
    dayWord_one: 'दिन',
    dayWord_other: 'दिन',
    halfDay: 'आधा दिन',
    halves: { forenoon: 'आधा दिन, पूर्वाह्न', afternoon: 'आधा दिन, अपराह्न' },
    rupees: '₹{{amount}}',
    morning: '{{date}}, पूर्वाह्न {{time}}',
    afternoon: '{{date}}, अपराह्न {{time}}',
  },
  status: {
    all: 'सभी',
    pending: 'लंबित',
    approved: 'स्वीकृत',
    rejected: 'अस्वीकृत',
    cancelled: 'रद्द',
    filter: 'स्थिति',
  },
};
