import { type Balance, yearOf } from '@employee-records/core';
import type { DeskApplication, PersonFile } from '@employee-records/core/office';
import { type ComponentType, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Choices';
import { Facts } from '../../components/Facts';
import { layout } from '../../components/layout';
import { Notice } from '../../components/Notice';
import { PersonLine } from '../../components/PersonLine';
import { NotYet } from '../../components/Placeholder';
import { StatusChip } from '../../components/StatusChip';
import { Text } from '../../components/Text';
import { useMe } from '../../store/session/profile';
import { dayText, figureText, leaveTypeText, rangeText } from '../../strings/format';
import { colour } from '../../theme';
import { getPerson } from '../calls';
import { Wrap } from '../parts/arrangement';
import { PersonRow } from '../parts/PersonRow';
import { SendingStatus } from '../parts/sending';
import { type Column, Table } from '../parts/Table';
import { usePlace } from '../places';
import { useOverview, useRead, useToday } from '../store';
import { counted, countText, t } from '../strings';
import { CodeDialog } from './CodeDialog';
import type { DialogProps } from './dialog';
import { ChangeKindDialog, CorrectDialog, datesTaken, RecordDialog } from './leaveDialogs';
import { HandBackDialog, HandOverDialog, OfficerDialog, ReassignDialog } from './officerDialogs';

interface SectionProps {
  file: PersonFile;
  /** False on the clerk's own page. */
  mayChange: boolean;
  ask(Dialog: ComponentType<DialogProps>, id?: string): () => void;
}

function Identity({ file: { employee, isClerk, neverSignedIn }, mayChange, ask }: SectionProps) {
  const { open } = usePlace();
  return (
    <Card style={{ flexGrow: 1 }}>
      <PersonLine name={employee.name} below={employee.designation} />
      <Facts
        facts={[
          [t('fields.code'), employee.employeeCode],
          [t('fields.office'), employee.office],
          [
            t('person.account'),
            t(!employee.active ? 'person.left' : neverSignedIn ? 'person.neverSignedIn' : 'person.signedIn'),
          ],
        ]}
      />
      {isClerk && <Notice tone="plain" text={t(mayChange ? 'person.clerk' : 'person.own')} />}
      <Wrap>
        {employee.active && !isClerk && (
          <Button icon="key" label={t('code.title')} onPress={ask(CodeDialog)} />
        )}
        <Button look="outline" label={t('person.log')} onPress={() => open('log', employee.id)} />
      </Wrap>
    </Card>
  );
}

function Reporting({
  file: { employee, officer, staff, handovers, applications },
  mayChange,
  ask,
}: SectionProps) {
  const today = useToday();
  const headsScope = useOverview().data?.under?.id === employee.id;
  const elsewhere = applications.some(
    (application) =>
      application.approverId !== (employee.reportingOfficerId ?? application.approverId) &&
      (application.status === 'pending' ||
        (application.status === 'approved' && application.toDate >= today)),
  );
  return (
    <Card title={t('person.officer')} style={{ flexGrow: 1 }}>
      {officer ? (
        <PersonRow person={officer} remark={officer.active ? undefined : t('person.left')} />
      ) : (
        <Text>{t(employee.reportingOfficerId ? 'outsideOfficer' : 'person.noOfficer')}</Text>
      )}
      {staff > 0 && <Facts facts={[[t('person.staff'), countText(staff)]]} />}
      {handovers.map(({ id, to, at, people }) => (
        <Notice
          key={id}
          tone="plain"
          text={t('handBack.open', {
            ...counted(people),
            name: to?.name ?? t('outsideOfficer'),
            date: dayText(at),
          })}
          action={
            employee.active ? { label: t('handBack.title'), onPress: ask(HandBackDialog, id) } : undefined
          }
        />
      ))}
      <Wrap>
        {mayChange && !headsScope && (
          <Button look="outline" label={t('officer.title')} onPress={ask(OfficerDialog)} />
        )}
        {mayChange && elsewhere && (
          <Button look="outline" label={t('reassign.title')} onPress={ask(ReassignDialog)} />
        )}
        {staff > 0 && <Button look="outline" label={t('handOver.title')} onPress={ask(HandOverDialog)} />}
      </Wrap>
    </Card>
  );
}

function Balances({ file, mayChange }: SectionProps) {
  const { open } = usePlace();
  const thisYear = yearOf(useToday());
  const [year, setYear] = useState(thisYear);
  const years = [...new Set([thisYear, ...file.balances.map((balance) => balance.year)])].sort();
  const options = years
    .filter((value) => value >= thisYear - 1)
    .map((value) => ({ value, label: String(value) }));
  const balances = file.balances.filter((balance) => balance.year === year);
  const available = ({ available, carriedForward, lapsed }: Balance) =>
    carriedForward === null ? (
      <Text variant="strong" colour={available < 0 ? colour.danger : undefined}>
        {figureText(available)}
      </Text>
    ) : (
      t('person.yearEnded', { carried: figureText(carriedForward), lapsed: figureText(lapsed ?? 0) })
    );
  const columns: Column<Balance>[] = [
    [t('fields.leaveType'), 2, ({ leaveType }) => leaveTypeText(leaveType)],
    ...(['opening', 'used', 'pending'] as const).map((figure): Column<Balance> => [
      t(`person.${figure}`),
      1,
      (balance) => figureText(balance[figure]),
    ]),
    [t('person.available'), 2, available],
  ];
  return (
    <Card title={t('person.balances')}>
      <ScrollView horizontal>
        <ChoiceRow look="chips" label={t('person.year')} options={options} value={year} onChange={setYear} />
      </ScrollView>
      {balances.length > 0 ? (
        <Table label={t('person.balances')} columns={columns} rows={balances} />
      ) : (
        <Text>{t('person.noBalances')}</Text>
      )}
      <Wrap>
        {mayChange && (
          <Button
            look="outline"
            label={t('person.credit')}
            onPress={() => open('credit', file.employee.id)}
          />
        )}
      </Wrap>
    </Card>
  );
}

function standingOf(application: DeskApplication): string | null {
  if (application.status === 'pending')
    return t('person.with', { name: application.approver?.name ?? t('outsideOfficer') });
  const taken = application.status === 'cancelled' && datesTaken(application);
  return taken ? t('person.taken', { dates: rangeText(taken) }) : null;
}

function Applications({ file: { applications }, mayChange, ask }: SectionProps) {
  const status = (application: DeskApplication) => (
    <View style={layout.spread}>
      <StatusChip status={application.status} />
      <Text variant="small" style={layout.shrink}>
        {standingOf(application)}
      </Text>
    </View>
  );
  const actions = (application: DeskApplication) =>
    mayChange && datesTaken(application) ? (
      <Wrap>
        <Button look="outline" label={t('correct.title')} onPress={ask(CorrectDialog, application.id)} />
        {application.kind === 'leave' && (
          <Button
            look="outline"
            label={t('changeKind.title')}
            onPress={ask(ChangeKindDialog, application.id)}
          />
        )}
      </Wrap>
    ) : null;
  const columns: Column<DeskApplication>[] = [
    [t('fields.number'), 2, ({ number }) => number],
    [
      t('fields.kind'),
      3,
      (application) => (application.kind === 'leave' ? leaveTypeText(application) : t('onTour')),
    ],
    [t('fields.dates'), 4, rangeText],
    [t('fields.days'), 1, ({ days }) => figureText(days)],
    [t('person.status'), 4, status],
    [t('person.actions'), 6, actions],
  ];
  return (
    <Card title={t('person.applications')}>
      <Wrap>
        {mayChange && <Button look="outline" label={t('record.title')} onPress={ask(RecordDialog)} />}
      </Wrap>
      {applications.length > 0 ? (
        <Table label={t('person.applications')} columns={columns} rows={applications} />
      ) : (
        <Text>{t('person.noApplications')}</Text>
      )}
    </Card>
  );
}

export function PersonPage() {
  const source = useRead(getPerson(usePlace().id ?? ''));
  const clerkId = useMe().data?.employee.id;
  const [asked, setAsked] = useState<{ Dialog: ComponentType<DialogProps>; id: string }>();
  const file = source.data;
  if (!file) return <NotYet source={source} />;

  const section: SectionProps = {
    file,
    mayChange: file.employee.id !== clerkId,
    ask:
      (Dialog, id = file.employee.id) =>
      () =>
        setAsked({ Dialog, id }),
  };
  return (
    <>
      <SendingStatus sender={{ error: source.failure }} />
      <Wrap width={360}>
        <Identity {...section} />
        <Reporting {...section} />
      </Wrap>
      <Balances {...section} />
      <Applications {...section} />
      {asked && <asked.Dialog file={file} id={asked.id} onClose={() => setAsked(undefined)} />}
    </>
  );
}
