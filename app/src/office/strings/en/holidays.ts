export const holidays = { holidays: { title: 'Holidays' } } as const;
