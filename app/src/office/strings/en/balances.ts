export const balances = { balances: { title: 'Leave account' } } as const;
