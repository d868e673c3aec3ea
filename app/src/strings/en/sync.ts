export const sync = {
  network: {
    offline: 'Offline. Cannot reach the server.',
    offlineSince: 'Offline. Showing records from {{moment}}.',
    connect: 'Connect to the internet to do this.',
    notFetched: 'Not downloaded yet',
    notFetchedOffline: 'Connect to the internet to see this.',
    stale: 'Could not refresh, so this may be out of date. {{cause}}',
  },
  failure: {
    offline: 'The connection dropped before the server answered.',
    timeout: 'The server took too long to answer.',
    server: 'The server had a problem.',
    unreadable:
      'Something other than our server answered. If this Wi-Fi has a login page, open it in your browser first.',
    unconfirmed:
      'We could not confirm that this went through. Retry sends it as it was, and it will not be done twice.',
    earlierWentThrough: 'Your earlier try had gone through, so your later changes were not sent. {{outcome}}',
    storage: 'This device could not save your sign-in. Free some space, then try again.',
    interruptedRefused: 'The application that you were sending did not go through. Your draft has been kept.',
    notSaved: 'Your draft could not be saved on this phone. Free some space.',
  },
  outcome: {
    submitted: 'Sent to {{name}}: {{title}}, {{dates}}.',
    deleted: 'Application deleted.',
    cancelled: 'Tour cancelled.',
    restored: 'Leave cancelled. {{days}} restored.',
    approved: 'Approved: {{title}}, {{dates}}.',
    rejected: 'Rejected: {{title}}, {{dates}}.',
  },
  alerts: {
    channel: 'Applications',
    approved: 'Your {{kind}} was approved',
    rejected: 'Your {{kind}} was rejected',
    submitted: '{{name}} applied for {{kind}}',
    cancelled: '{{name}} cancelled {{kind}}',
    summary: '{{count}} applications have news',
    summaryBody: 'Tap to see them.',
  },
};
