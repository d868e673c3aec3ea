export const browser = {
  device: {
    own: 'This is my own phone',
    ownHelp: 'You stay signed in, and your records and drafts stay here until you sign out.',
    sharedHelp: 'Leave this empty on a shared computer. Closing the tab then signs you out.',
  },
} as const;
