import { expect, it } from 'vitest';
import { changeLeaveKind, correctApplication, recordLeave } from '../../src/applications/office.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave, useOffice } from '../support/office.js';

describeOnPostgres("the office's corrections", (context) => {
  const office = useOffice(context);
  const { meera, anil, kavita, tenzin } = office;
  const idOf = async (person: typeof meera) => (await person.read('/me')).employee.id;

  async function asClerk(
    work: (at: any, id: string, request: any) => Promise<any>,
    id: string,
    request: object,
  ) {
    const clerkId = await idOf(tenzin);
    return context.database.transaction((transaction) =>
      work({ transaction, clerkId, now: office.records().now() }, id, request),
    );
  }
  const paper = (fromDate: string, toDate: string) => ({
    leaveTypeCode: 'EL',
    fromDate,
    toDate,
    halfDay: false,
    orderNumber: '12/2027',
  });
  const from = ({ version }: any, restoreFrom: string) => ({ version, restoreFrom, reason: 'Joined early' });

  it('records old leave for a head of office, which its clerk cannot then open as an officer', async () => {
    const recorded = await asClerk(recordLeave, await idOf(kavita), paper('2027-01-04', '2027-01-08'));
    expect((await kavita.read('/leave-applications')).items).toEqual([recorded]);
    expect(recorded).toMatchObject({
      status: 'approved',
      orderNumber: '12/2027',
      decidedBy: { name: 'Tenzin' },
    });
    expect(await kavita.balance()).toMatchObject({ used: 5, pending: 0 });
    expect((await tenzin.read(`/approvals?kind=leave&id=${recorded.id}`)).total).toBe(0);
    expect((await tenzin.decide(recorded, 'approve')).status).toBe(404);
  });

  it('shortens leave that has ended, and moves that date back but never forward', async () => {
    const approved = await anil.approve(await meera.submit(leave('2027-02-15', '2027-02-24')));
    const shortened = await asClerk(correctApplication, approved.id, from(approved, '2027-02-22'));
    expect(shortened).toMatchObject({
      status: 'cancelled',
      daysRestored: 3,
      cancelledBy: { name: 'Tenzin' },
    });
    await expect(asClerk(correctApplication, approved.id, from(shortened, '2027-02-22'))).rejects.toThrow(
      'still covers',
    );
    expect((await meera.apply(leave('2027-02-21', '2027-02-22'))).body.detail).toBe(
      'These dates overlap your cancelled leave (Earned Leave, 15–21 Feb 2027).',
    );
    expect((await asClerk(correctApplication, approved.id, from(shortened, '2027-02-15'))).daysRestored).toBe(
      10,
    );
    expect(await meera.balance()).toMatchObject({ used: 0, available: 30 });
  });

  it('changes the kind of a leave as one step, or not at all', async () => {
    const approved = await anil.approve(await meera.submit(leave('2027-02-15', '2027-02-24')));
    const change = (restoreFrom: string) =>
      asClerk(changeLeaveKind, approved.id, {
        ...from(approved, restoreFrom),
        leaveTypeCode: 'CL',
        orderNumber: '9',
      });
    const before = await office.written();
    await expect(change('2027-02-15')).rejects.toThrow('Insufficient balance: 8 days available.');
    expect(await office.written()).toEqual(before);
    expect(await change('2027-02-19')).toMatchObject({ fromDate: '2027-02-19', toDate: '2027-02-24' });
    expect([(await meera.balance()).used, (await meera.balance('CL')).used]).toEqual([4, 6]);
  });
});
