export const balances = {
  balances: { title: 'Leave account', open: 'See and print', close: 'Close', unused: '{{days}} unused' },
} as const;
