import { hasOwnBalance, yearOf } from '@employee-records/core';
import type { PersonReply } from '@employee-records/core/office';
import type { Control } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Figures } from '../../components/Figures';
import { TextField } from '../../components/form/TextField';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { dateText, leaveTypeText } from '../../strings/format';
import { addPerson } from '../calls';
import { codeText, lastDayOf, slipsPaper } from '../papers';
import { Wrap } from '../parts/arrangement';
import { DateField, PersonField, type Typed, typedDate } from '../parts/fields';
import { RecordDialog } from '../parts/RecordDialog';
import { usePlace } from '../places';
import { useOverview, useToday } from '../store';
import { personText, t } from '../strings';
import { DetailFields } from './DetailFields';
import { NO_OFFICER, useCandidates, useNoOfficerChoice } from './officers';

function Added({ employee, slip, onClose }: PersonReply & { onClose(): void }) {
  const { open } = usePlace();
  function openPage() {
    onClose();
    open('people', employee?.id);
  }
  return (
    <>
      {slip && (
        <>
          <Figures live figures={[{ value: codeText(slip.oneTimeCode), caption: t('slip.oneTimeCode') }]} />
          <Text>{t('code.done', { name: slip.name, date: dateText(lastDayOf(slip)) })}</Text>
          <PrintButton label={t('code.print')} paper={() => slipsPaper([slip])} />
        </>
      )}
      <Button look="outline" label={t('add.open')} onPress={openPage} />
    </>
  );
}

export function AddPersonDialog({ onClose }: { onClose(): void }) {
  const overview = useOverview().data;
  const today = useToday();
  const only = useCandidates();
  const noOfficer = useNoOfficerChoice();
  if (!overview) return null;

  const { under, departments, leaveTypes } = overview;
  const types = leaveTypes.filter((type) => type.offered && hasOwnBalance(type));
  const head = under && only(under) ? [{ value: under.id, label: personText(under) }] : [];
  const blank = {
    employeeCode: '',
    name: '',
    designation: '',
    office: '',
    department: departments.length === 1 ? departments.join() : '',
    joinedOn: '',
    reportingOfficerId: '',
    asOn: typedDate(today),
    ...Object.fromEntries(types.map((_, index) => [`opening${index}`, ''])),
  };
  const fields = (control: Control<Typed>) => (
    <>
      <DetailFields control={control} />
      <PersonField
        control={control}
        name="reportingOfficerId"
        label={t('person.officer')}
        only={only}
        suggested={[...head, ...noOfficer]}
      />
      {types.length > 0 && (
        <>
          <Text variant="strong">{t('add.openings', { year: yearOf(today) })}</Text>
          <Text variant="small">{t('add.openingsHelp')}</Text>
          <Wrap width={140}>
            {types.map((type, index) => (
              <TextField
                key={type.code}
                control={control}
                name={`opening${index}`}
                label={leaveTypeText(type)}
                inputMode="decimal"
              />
            ))}
          </Wrap>
          <DateField control={control} name="asOn" label={t('add.asOn')} />
        </>
      )}
    </>
  );
  return (
    <RecordDialog
      title={t('add.title')}
      blank={blank}
      fields={fields}
      call={(typed, step) =>
        addPerson({
          ...typed,
          reportingOfficerId: typed.reportingOfficerId === NO_OFFICER ? null : typed.reportingOfficerId,
          openings: types.map(({ code }, index) => ({
            leaveTypeCode: code,
            opening: typed[`opening${index}`],
          })),
          slip: true,
          ...step,
        })
      }
      outcome={(saved) => <Added {...saved} onClose={onClose} />}
      onClose={onClose}
    />
  );
}
