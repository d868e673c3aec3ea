export const balances = {
  balances: { title: 'Leave account', open: 'Account', close: 'Close', unused: '{{days}} unused' },
} as const;
