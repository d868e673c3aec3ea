export const home = {
  home: {
    title: 'Home',
    left: '{{available}} of {{opening}} left',
    pending: '{{days}} pending',
    notRecorded: 'Not recorded for {{year}}',
    applyHint: 'Starts an application for this leave',
    approvals: 'Pending approvals ({{count}})',
    approvalsSplit: '{{leave}}, {{tours}}',
    leaveCount: '{{count}} leave',
    tourCount_one: '{{count}} tour',
    tourCount_other: '{{count}} tours',
    nothingWaiting: 'Nothing is waiting for you',
    ownPending: '{{count}} pending',
    nonePending: 'None pending',
    sections: 'Nine sections',
    apply: 'Apply for leave',
  },
};
