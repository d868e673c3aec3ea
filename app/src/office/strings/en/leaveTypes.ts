export const leaveTypes = { leaveTypes: { title: 'Leave types' } } as const;
