import { join } from 'node:path';
import { describe, expect, test } from 'vitest';
import { importFiles } from '../../src/import/import.js';
import { enterInServiceBooks } from '../../src/reports/book-entries.js';
import { LARGEST_BOOK_BYTES } from '../../src/service-book/size.js';
import { describeOnBoth } from '../support/databases.js';
import { leave, tour } from '../support/office.js';
import { cellsOf, scopeOf, useReports } from './support.js';

describeOnBoth('finished leave and tours', (context) => {
  const { office, exported, record, correct } = useReports(context);
  const { meera, ravi, anil, sql } = office;
  const book = async () => (await meera.read('/service-book')).items;

  const exportedFile = async () => join((await exported()).folder, 'service-book.csv');
  const byImport = async () => importFiles(context.database, [await exportedFile()]);
  const directly = (options = {}) =>
    context.database.transaction((transaction) =>
      enterInServiceBooks(transaction, office.records().now(), options),
    );

  describe.each([
    ['by importing the export', byImport, directly],
    ['directly', directly, byImport],
  ])('entered in the books %s', (_, enter, otherWay) => {
    async function expectToEnter(counts: object) {
      expect(await enter()).toMatchObject(counts);
      const unchanged = (await book()).length;
      for (const again of [enter, otherWay])
        expect(await again()).toMatchObject({ added: 0, changed: 0, unchanged });
    }

    test('go in once, with the days that were taken', async () => {
      const { body: cutShort } = await meera.cancel(
        await anil.approve(await meera.submit(leave('2027-03-08', '2027-03-12'))),
      );
      await anil.approve(
        await meera.submit(tour('2027-03-01', '2027-03-02', { destination: 'रोहड़ू,\r\n"Kufri" \ufffd' })),
      );
      await anil.approve(await meera.submit(leave('2027-03-10')));
      await meera.submit(leave('2027-03-04'));
      await meera.cancel(await anil.approve(await meera.submit(leave('2027-03-20'))));

      await expectToEnter({ added: 2 });
      expect(cellsOf(await book(), 'section title fromDate toDate')).toEqual([
        'leave,Earned Leave,2027-03-08,2027-03-09',
        'tour,Tour to रोहड़ू, "Kufri",2027-03-01,2027-03-02',
      ]);
      expect((await book())[0].details).toEqual({ Days: '2', 'Application number': cutShort.number });

      await sql(`update leave_types set name = 'Privilege Leave' where code = 'EL'`);
      await expectToEnter({ added: 0, changed: 0 });
    });

    test('leave alone a spell that the office has already written in', async () => {
      const { employeeId } = await record('meera', leave('2027-01-04', '2027-01-13'));
      await sql(
        `insert into service_book_entries (employee_id, section, title, from_date)
         values ($1, 'leave', 'Earned Leave', '2027-01-04')`,
        employeeId,
      );
      await record('meera', leave('2027-02-01'));
      expect(await enter()).toMatchObject({ added: 1, changed: 0 });
      expect(cellsOf(await book(), 'fromDate')).toEqual(['2027-02-01', '2027-01-04']);
    });

    test('leave out casual leave, unless its type says otherwise', async () => {
      await record('meera', leave('2027-01-04', '2027-01-05', { leaveTypeCode: 'CL' }));
      await record('meera', leave('2027-02-01'));
      await sql(`update leave_types set counts_holidays = false, enters_book = true where code = 'EL'`);
      await expectToEnter({ added: 1 });
      await sql(`update leave_types set enters_book = true where code = 'CL'`);
      await expectToEnter({ added: 1 });
      expect(cellsOf(await book(), 'title')).toEqual(['Earned Leave', 'Casual Leave']);
    });

    test('stop at the last day of service', async () => {
      await record('meera', leave('2027-01-04', '2027-01-13'));
      await record('meera', leave('2027-02-01'));
      await sql(`update employees set left_on = '2027-01-06' where employee_code = 'meera'`);
      expect(await enter()).toMatchObject({ added: 1 });
      expect(await sql(`select to_date, details ->> 'Days' as days from service_book_entries`)).toEqual([
        { to_date: '2027-01-06', days: '3' },
      ]);
    });

    test('follow later corrections', async () => {
      const recorded = await record('meera', leave('2027-01-04', '2027-01-13'));
      await expectToEnter({ added: 1 });

      const shortened = await correct(recorded, '2027-01-10');
      await expectToEnter({ added: 0, changed: 1 });
      expect(await book()).toMatchObject([
        { toDate: '2027-01-09', details: { Days: '6', 'Order number': '41/2027' } },
      ]);

      await correct(shortened, '2027-01-04');
      await record('meera', leave('2027-01-04', '2027-01-05'));
      await expectToEnter({ added: 1, changed: 1 });
      expect(
        cellsOf(
          (await book()).map(({ details }: any) => details),
          'Days Note',
        ).sort(),
      ).toEqual(['0,Cancelled. No day of it was taken.', '2,']);
    });
  });

  test('are not put back as they were by an export from before a correction', async () => {
    const recorded = await record('meera', leave('2027-01-04', '2027-01-13'));
    const older = await exportedFile();
    await correct(recorded, '2027-01-10');
    await directly();
    expect(await importFiles(context.database, [older])).toMatchObject({ faultCount: 1 });
    expect(await book()).toMatchObject([{ toDate: '2027-01-09' }]);
  });

  test('go only into books of the scope that have room, and into none on a dry run', async () => {
    const { employeeId } = await anil.approve(await meera.submit(leave('2027-03-01')));
    await anil.approve(await ravi.submit(leave('2027-03-01')));
    await record('tenzin', leave('2027-03-01'));
    await sql(
      `insert into service_book_entries (employee_id, section, title)
       select id, 'service', repeat('x', $1) from employees where employee_code = 'ravi'`,
      LARGEST_BOOK_BYTES - 400,
    );
    const scope = scopeOf('meera', 'ravi');
    for (const dryRun of [true, false]) {
      expect(await directly({ scope, dryRun })).toEqual({
        added: 1,
        changed: 0,
        unchanged: 0,
        leftOut: 1,
        employeeIds: [employeeId],
      });
    }
    expect(await sql(`select employee_id from service_book_entries where section = 'leave'`)).toEqual([
      { employee_id: employeeId },
    ]);
  });
});
