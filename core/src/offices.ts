/**
 * Two names are of the same office when their keys are equal, which is whatever their case and spacing. The
 * database's `office_key` gives the same text, so only Latin letters are folded: it may know no other alphabet.
 */
export const officeKey = (office: string): string =>
  office
    .replace(/[ \t\r\n\u00a0]+/g, ' ')
    .replace(/^ | $/g, '')
    .replace(/[A-Z]+/g, (letters) => letters.toLowerCase());

export const isSameOffice = (a: string, b: string): boolean => a === b || officeKey(a) === officeKey(b);
