import { type ComponentType, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Notice } from '../../components/Notice';
import { PersonLine } from '../../components/PersonLine';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { dateText, dayText } from '../../strings/format';
import { BookCard } from '../book/BookCard';
import { getPerson } from '../calls';
import { ReduceCreditsOffer } from '../credits/ReduceCreditsOffer';
import { Wrap } from '../parts/arrangement';
import { PersonRow } from '../parts/PersonRow';
import { SendingStatus } from '../parts/sending';
import { EditDetailsDialog, LeavingDialog, ReturningDialog } from '../people/detailDialogs';
import { usePlace } from '../places';
import { useRead, useToday } from '../store';
import { counted, countText, t } from '../strings';
import { CodeDialog } from './CodeDialog';
import type { DialogProps, SectionProps } from './dialog';
import { HandBackDialog, HandOverDialog, OfficerDialog, ReassignDialog } from './officerDialogs';
import { Applications } from './Applications';
import { Balances } from './Balances';

function Identity({ file: { employee, isClerk, neverSignedIn, reach }, mayChange, ask }: SectionProps) {
  const { open } = usePlace();
  const { joinedOn, leftOn, active } = employee;
  const facts: [string, string | null | undefined][] = [
    [t('fields.code'), employee.employeeCode],
    [t('fields.office'), employee.office],
    [t('fields.department'), employee.department],
    [t('person.joinedOn'), joinedOn && dateText(joinedOn)],
    [t('person.leftOn'), leftOn && dateText(leftOn)],
    [
      t('person.account'),
      t(!active ? 'person.left' : neverSignedIn ? 'person.neverSignedIn' : 'person.signedIn'),
    ],
  ];
  const limit = !mayChange ? 'person.own' : isClerk ? 'person.clerk' : !reach.account && 'person.above';
  return (
    <Card style={{ flexGrow: 1 }}>
      <PersonLine name={employee.name} below={employee.designation} />
      <Facts facts={facts.filter((fact): fact is [string, string] => Boolean(fact[1]))} />
      {limit && <Notice tone="plain" text={t(limit)} />}
      <Wrap>
        {mayChange && <Button label={t('edit.title')} onPress={ask(EditDetailsDialog)} />}
        {active && mayChange && (
          <Button look="outline" icon="key" label={t('code.title')} onPress={ask(CodeDialog)} />
        )}
        {reach.account && active && (
          <Button look="outline" label={t('leaving.title')} onPress={ask(LeavingDialog)} />
        )}
        {reach.account && !active && (
          <Button look="outline" label={t('returning.title')} onPress={ask(ReturningDialog)} />
        )}
        <Button look="outline" label={t('person.log')} onPress={() => open('log', employee.id)} />
      </Wrap>
    </Card>
  );
}

function Reporting({
  file: { employee, officer, staff, handovers, applications, reach },
  mayChange,
  ask,
}: SectionProps) {
  const today = useToday();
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
        {reach.officer && <Button look="outline" label={t('officer.title')} onPress={ask(OfficerDialog)} />}
        {mayChange && elsewhere && (
          <Button look="outline" label={t('reassign.title')} onPress={ask(ReassignDialog)} />
        )}
        {staff > 0 && <Button look="outline" label={t('handOver.title')} onPress={ask(HandOverDialog)} />}
      </Wrap>
    </Card>
  );
}

export function PersonPage() {
  const source = useRead(getPerson(usePlace().id ?? ''));
  const [asked, setAsked] = useState<{ Dialog: ComponentType<DialogProps>; id: string }>();
  const file = source.data;
  if (!file) return <NotYet source={source} />;

  const section: SectionProps = {
    file,
    mayChange: file.reach.records,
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
      {file.employee.leftOn && section.mayChange && !asked && (
        <ReduceCreditsOffer employeeId={file.employee.id} />
      )}
      <Balances {...section} />
      <Applications {...section} />
      <BookCard {...section} />
      {asked && <asked.Dialog file={file} id={asked.id} onClose={() => setAsked(undefined)} />}
    </>
  );
}
