import type { Office, Openings } from './office.js';

let offices = 0;

/** Kavita Negi and Meera Thakur, in an office with holidays of its own: second Saturdays, and a fair on 17 March. */
export async function teamWithHolidays(office: Office, openings: Openings) {
  const name = `Hill Office ${++offices}`;
  const officer = await office.hire('Kavita Negi');
  const employee = await office.hire('Meera Thakur', { officer, openings, office: name });
  await office.load([
    { date: '2nd Saturday', name: 'Second Saturday', office: name },
    { date: '2027-03-17', name: 'Nalwari Fair', office: name },
  ]);
  return { officer, employee };
}
