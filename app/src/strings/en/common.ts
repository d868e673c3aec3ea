import { english, type SentenceKey } from '@employee-records/core';

export const common = {
  rules: english as Record<SentenceKey, string>,
  appName: 'Employee Records',
  defaultHelpContact: 'the establishment branch of your office',
  common: {
    back: 'Back',
    refresh: 'Refresh',
    retry: 'Retry',
    loading: 'Loading',
    close: 'Close',
    done: 'Done',
    view: 'View',
    optional: '{{label}} (optional)',
    characters: '{{used}} / {{limit}}',
    pair: '{{first}} · {{second}}',
    counted: '{{label}} ({{count}})',
  },
  units: {
    days_one: '{{count}} day',
    days_other: '{{count}} days',
    dayWord_one: 'day',
    dayWord_other: 'days',
    halfDay: 'Half day',
    rupees: '₹{{amount}}',
    morning: '{{date}}, {{time}} am',
    afternoon: '{{date}}, {{time}} pm',
  },
  status: {
    all: 'All',
    pending: 'Pending',
    approved: 'Approved',
    rejected: 'Rejected',
    cancelled: 'Cancelled',
    filter: 'Status',
  },
};
