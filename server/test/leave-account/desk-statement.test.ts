import { expect, it } from 'vitest';
import { useDesk } from '../office/desk.js';
import { describeOnPostgres } from '../support/databases.js';
import { leave } from '../support/office.js';

describeOnPostgres("a person's leave account at the desk", (context) => {
  const { office, ids, asha } = useDesk(context);

  it("is the person's own, for those in the clerk's scope alone, and has no reason for leave", async () => {
    await office.anil.approve(await office.meera.submit(leave('2027-04-01', '2027-04-02')));
    const statement = await asha.get(`people/${ids.meera}/statement/EL`);
    expect(statement).toEqual(await office.meera.read('/leave-balances/EL/statement'));
    expect(JSON.stringify(statement)).not.toContain('Family function');
    expect((await asha.call('GET', `people/${ids.tenzin}/statement/EL`)).status).toBe(404);
  });

  it('has its deficit listed by a read that writes nothing', async () => {
    await office.setOpening('meera', 'EL', 2027, -1);
    await office.setOpening('ravi', 'EL', 2027, 1);
    const watched = () => office.sql('select * from watched_balances order by write_order');
    const before = await watched();
    expect((await asha.get('to-do/negative')).items).toMatchObject([{ person: { employeeCode: 'meera' } }]);
    expect(await watched()).toEqual(before);
  });
});
