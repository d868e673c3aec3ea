export const codes = {
  code: {
    title: 'Issue a sign-in code',
    promise:
      '{{name}} will be signed out everywhere, and the old password will stop working. They will see that you issued it. Be sure of who is asking.',
    done: 'Give it only to {{name}}, who must use it by {{date}}. It is not shown again.',
    print: 'Print the slip',
    forClerk: '{{name}} is a clerk, so no clerk can issue this code. Ask the server’s operator to run:',
    forOwnOfficer:
      '{{name}} may decide your own leave, so you cannot issue this code. Ask another clerk, or ask the server’s operator to run:',
  },
  slips: {
    help: 'A slip lets someone sign in for the first time. For a forgotten password, open the person under People.',
    unused: 'Also replace slips that were issued but never used',
    oneOffice: 'That is too many to replace at once. Choose one office at a time.',
    none: 'Nobody needs a slip.',
    waiting_one: '{{n}} person needs a slip.',
    waiting_other: '{{n}} people need a slip.',
    issue_one: 'Issue {{n}} slip',
    issue_other: 'Issue {{n}} slips',
    ready_one: '{{n}} slip is ready',
    ready_other: '{{n}} slips are ready',
    printNow: 'Print now. The codes are not shown again once you leave this page.',
    remaining: 'Still without a slip: {{n}}. Print these, choose Done, and issue the next lot.',
    print: 'Print the slips',
  },
  slip: {
    address: 'Address',
    employeeCode: 'Employee code',
    oneTimeCode: 'One-time code',
    useBy: 'Use by',
    steps:
      'Open the app or this address, sign in with the one-time code, and choose a password. Show this slip to nobody.',
  },
  handOver: {
    title: 'Hand over staff',
    to: 'Who takes charge',
    above: 'This officer’s own officer',
    promise:
      'The staff of {{name}} ({{staff}}) will report to the officer whom you have chosen, who also gets their open applications. You can hand them back later.',
  },
  handBack: {
    title: 'Hand back',
    open: 'Staff handed over on {{date}}: {{n}}. With: {{name}}.',
    promise:
      'These staff and their open applications will return to {{name}}. Anyone whose officer has changed since stays where they are.',
  },
} as const;
