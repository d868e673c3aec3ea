import { LIMITS, plusDays } from '@employee-records/core';
import { type BookEntriesReply, bookEntriesRequest, type RegisterRow } from '@employee-records/core/office';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Select } from '../../components/form/Select';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { everyPage } from '../../store/api';
import { useAppDispatch } from '../../store/hooks';
import { figureText, leaveTypeText, monthText, rangeText } from '../../strings/format';
import { enterInBooks, getRegister } from '../calls';
import { tablePaper } from '../papers';
import { ActionDialog } from '../parts/ActionDialog';
import { Wrap } from '../parts/arrangement';
import type { Typed } from '../parts/fields';
import { DownloadButton, SendingStatus } from '../parts/sending';
import { Pages, Table } from '../parts/Table';
import { useSender, useToday } from '../store';
import { t } from '../strings';

const MONTHS_OFFERED = 72;
const MOST_ROWS_PRINTED = 5000;
const EXPORTS = ['leave', 'tours', 'balances', 'service-book'] as const;

/** From next month backwards. */
function monthsBefore(today: string) {
  let day = plusDays(`${today.slice(0, 7)}-01`, 62);
  return Array.from({ length: MONTHS_OFFERED }, () => {
    day = plusDays(`${day.slice(0, 7)}-01`, -1);
    return { value: day.slice(0, 7), label: monthText(day) };
  });
}

const registerColumns = (): [string, number, (row: RegisterRow) => string][] => [
  [t('fields.code'), 2, (row) => row.employeeCode],
  [t('fields.name'), 4, (row) => row.name],
  [t('fields.designation'), 4, (row) => row.designation],
  [t('fields.office'), 4, (row) => row.office],
  [
    t('fields.kind'),
    3.5,
    ({ leaveTypeName: name, leaveTypeNameHi: nameHi }) =>
      name === null ? t('onTour') : leaveTypeText({ name, nameHi }),
  ],
  [t('fields.dates'), 4, rangeText],
  [t('fields.days'), 1.2, (row) => figureText(row.days)],
  [t('fields.number'), 2.4, (row) => row.number],
];

function Register() {
  const dispatch = useAppDispatch();
  const today = useToday();
  const { control, watch } = useForm<Typed>({ defaultValues: { month: today.slice(0, 7) } });
  const month = watch('month');
  const columns = registerColumns();

  async function paper() {
    const pageAt = (cursor?: string) => getRegister({ month, cursor, limit: LIMITS.largestPage });
    const { data, error } = await dispatch((_, __, extra) => everyPage(pageAt, { extra }));
    if (error) throw new Error('The register could not be fetched', { cause: error });
    return tablePaper(
      t('reports.registerOf', { month: monthText(`${month}-01`) }),
      columns.map(([heading]) => heading),
      data.map((row) => columns.map(([, , cell]) => cell(row))),
    );
  }

  return (
    <Card title={t('reports.register')}>
      <Text variant="small">{t('reports.registerHelp')}</Text>
      <Wrap>
        <Select
          control={control}
          name="month"
          label={t('reports.month')}
          prompt={t('fields.choose')}
          options={monthsBefore(today)}
        />
      </Wrap>
      {month !== '' && (
        <Pages call={(page) => getRegister({ month, ...page })} empty={t('reports.none')}>
          {(rows, total) => (
            <>
              <Wrap>
                {total <= MOST_ROWS_PRINTED && <PrintButton label={t('reports.print')} paper={paper} />}
                <DownloadButton
                  label={t('reports.spreadsheet')}
                  path="exports/register.csv"
                  params={{ month }}
                  saveAs={`register-${month}.csv`}
                />
              </Wrap>
              {total > MOST_ROWS_PRINTED && <Text variant="small">{t('reports.tooLong')}</Text>}
              <Table label={t('reports.register')} columns={columns} rows={rows} />
            </>
          )}
        </Pages>
      )}
    </Card>
  );
}

function BookEntries() {
  const preview = useSender<BookEntriesReply>({ writes: false });
  const planned = preview.data;
  return (
    <Card title={t('books.title')} style={{ flexGrow: 1 }}>
      <Text variant="small">{t('books.help')}</Text>
      <SendingStatus sender={preview} />
      <Wrap>
        <Button
          look="outline"
          icon="book"
          label={t('books.enter')}
          busy={preview.sending}
          onPress={() => preview.send(enterInBooks({ dryRun: true }))}
        />
      </Wrap>
      {planned && (
        <ActionDialog
          title={t('books.enter')}
          blank={{}}
          schema={bookEntriesRequest}
          toRequest={() => ({})}
          promise={() => t('books.promise', planned)}
          call={enterInBooks}
          outcome={(reply) => `${t('books.done', reply)} ${reply.tooLarge > 0 ? t('books.full', reply) : ''}`}
          onClose={preview.clear}
        />
      )}
    </Card>
  );
}

export function ReportsPage() {
  return (
    <>
      <Wrap width={360}>
        <BookEntries />
        <Card title={t('reports.exports')}>
          <Wrap>
            {EXPORTS.map((name) => (
              <DownloadButton
                key={name}
                label={t(`reports.files.${name}`)}
                path={`exports/${name}.csv`}
                saveAs={`${name}.csv`}
              />
            ))}
          </Wrap>
        </Card>
      </Wrap>
      <Register />
    </>
  );
}
