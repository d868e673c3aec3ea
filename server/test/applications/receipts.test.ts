import { expect, it } from 'vitest';
import { describeOnPostgres } from '../support/databases.js';
import { leave, tour, useOffice } from '../support/office.js';

describeOnPostgres('what is kept of a request', (context) => {
  const office = useOffice(context);
  const { meera, ravi, anil, sql } = office;
  const key = (value: string) => ({ 'idempotency-key': value });

  it('answers an edited request under a used key with the first application as it now stands', async () => {
    const { body: first } = await meera.apply(leave('2027-03-20', '2027-03-21'), key('one'));
    const edited = async () => (await meera.apply(leave('2027-03-27', '2027-03-29'), key('one'))).body;
    expect(await edited()).toMatchObject({ status: 422, code: 'key-reused', first });
    await anil.decide(first, 'approve', undefined, key('decision'));
    expect((await edited()).first).toMatchObject({ id: first.id, status: 'approved', requestKey: 'one' });
    const changedMind = await anil.decide(first, 'reject', 'Audit', key('decision'));
    expect(changedMind.body.first).toMatchObject({ status: 'approved', requestKey: null });

    await sql(`update applications set (approver_id, decided_by) =
      (select id, id from employees where employee_code = 'sunita')`);
    expect((await anil.decide(first, 'reject', 'Audit', key('decision'))).body.first).toBeNull();
  });

  it("shows a submission's key to its applicant alone", async () => {
    const [hers, his] = await Promise.all(
      [meera, anil].map(async ({ read }) => (await read('/changes')).cursor),
    );
    const { body } = await meera.apply(leave('2027-03-20'), key('private'));
    expect((await meera.read('/leave-applications')).items[0].requestKey).toBe('private');
    expect((await meera.read(`/changes?since=${hers}`)).items[0].requestKey).toBe('private');
    const seen = [
      await anil.read('/approvals?kind=leave'),
      await anil.read(`/changes?since=${his}`),
      await anil.decide({ ...body, version: 9 }, 'approve'),
      await anil.approve(body),
    ];
    expect(JSON.stringify(seen)).not.toContain('private');
  });

  it.each([
    leave('2027-03-20', undefined, { reason: 'Secret illness', leaveAddress: 'Secret ward' }),
    tour('2027-03-20', undefined, { purpose: 'Secret inquiry' }),
  ])('keeps none of the words of a deleted application, and still does not repeat it', async (request) => {
    const { body } = await meera.apply(request, key('one'));
    await meera.remove(body, key('two'));
    expect(JSON.stringify(await office.written())).not.toContain('Secret');
    expect(await meera.apply(request, key('one'))).toMatchObject({ status: 201, body: { id: body.id } });
    expect((await meera.apply(leave('2027-03-22'), key('one'))).body).toMatchObject({ first: null });
    expect((await meera.read(`/${body.kind}-applications`)).total).toBe(0);
  });

  it('takes a thousand submissions from one person in a year, deleted ones included', async () => {
    await meera.remove(await meera.submit(tour('2027-03-20')));
    await sql(`insert into applications (id, kind, employee_id, approver_id, status, version, from_date, to_date, days, created_at)
      select gen_random_uuid(), kind, employee_id, approver_id, status, version, from_date, to_date, days, created_at
      from applications, generate_series(1, 998)`);
    await meera.submit(leave('2027-03-20'));
    expect((await meera.apply(leave('2027-03-22'))).body).toMatchObject({ status: 422, code: 'too-many' });
    await ravi.submit(leave('2027-03-22'));
    office.setTime('2028-01-01T00:00:00+05:30');
    await meera.submit(tour('2028-01-03'));
  });
});
