import { expect, test } from 'vitest';
import { decisionRequest, leaveSubmission, loginRequest, parseFields, tourSubmission } from '../src';

const dates = { fromDate: '2027-03-18', toDate: '2027-03-18' };
const leave = (fields) =>
  parseFields(leaveSubmission, { leaveTypeCode: 'EL', reason: 'Harvest', ...dates, ...fields });
const tour = (fields) =>
  parseFields(tourSubmission, { purpose: 'Audit', destination: 'Rohru', mode: 'road', ...dates, ...fields });

test('text is trimmed, and blank optional fields become null', () => {
  expect(leave({ reason: '  Harvest ', leaveAddress: '  ' }).value).toMatchObject({
    reason: 'Harvest',
    leaveAddress: null,
    contact: null,
    halfDay: false,
  });
});

test.each([
  ['     ', 'required'],
  [undefined, 'required'],
  [5, 'not-valid'],
  ['🙏🙏🙏🙏', 'too-short'],
  ['🙏'.repeat(500), undefined],
  ['x'.repeat(501), 'too-long'],
  ['Harvest\0', 'unusable-character'],
  ['Harvest\ud83d', 'unusable-character'],
])('reason %#', (reason, code) => {
  expect(leave({ reason }).faults?.reason.code).toBe(code);
});

test('contact numbers', () => {
  const given = [
    '+91 (177) 280-1234',
    '(+91) 9000000000',
    '123456',
    '12345',
    '1'.repeat(16),
    '90000+00000',
    'call me',
  ];
  expect(given.filter((contact) => !leave({ contact }).faults)).toEqual(given.slice(0, 3));
});

test('a contact number may be typed in Devanagari digits', () => {
  expect(leave({ contact: '+९१ ९८१६० १२३४५' }).value.contact).toBe('+91 98160 12345');
});

test('a cost is whole rupees, and no cost is not 0', () => {
  const given = [undefined, 0, 10_000_000, 10_000_001, -1, 1.5, '5'];
  expect(given.map((estimatedCost) => tour({ estimatedCost }).value?.estimatedCost)).toEqual([
    null,
    0,
    10_000_000,
    undefined,
    undefined,
    undefined,
    undefined,
  ]);
});

test('only a rejection needs remarks', () => {
  expect(parseFields(decisionRequest, { version: 1, decision: 'approve' }).value.remarks).toBeNull();
  expect(parseFields(decisionRequest, { version: 1, decision: 'reject', remarks: ' ' }).faults).toEqual({
    remarks: { code: 'remarks-required' },
  });
});

test('sign-in takes exactly one credential', () => {
  const given = [{ password: 'a' }, { oneTimeCode: 'b' }, {}, { password: 'a', oneTimeCode: 'b' }];
  expect(
    given.map((secret) => !parseFields(loginRequest, { employeeCode: '004512', ...secret }).faults),
  ).toEqual([true, true, false, false]);
});

test('a body that is no object is one fault', () => {
  expect(parseFields(leaveSubmission, null).faults).toEqual({ body: { code: 'required' } });
});
