import type { IsoDate } from '@employee-records/core';
import { useState } from 'react';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { PostingOffer } from '../book/PostingOffer';
import { changePerson } from '../calls';
import { ReduceCreditsOffer } from '../credits/ReduceCreditsOffer';
import { DateField, type Typed, typedDate } from '../parts/fields';
import { RecordDialog } from '../parts/RecordDialog';
import type { DialogProps } from '../person/dialog';
import { counted, t } from '../strings';
import { DetailFields } from './DetailFields';

const asTyped = (date?: IsoDate | null) => (date ? typedDate(date) : '');

/** Only what was edited is sent, so another clerk's change to another field stays. An emptied date is cleared. */
const editsIn = (typed: Typed, blank: Typed) =>
  Object.fromEntries(
    Object.entries(typed)
      .filter(([field, text]) => text !== blank[field])
      .map(([field, text]) => [
        field,
        text.trim() === '' && ['joinedOn', 'leftOn'].includes(field) ? null : text,
      ]),
  );

export function EditDetailsDialog({ file, id, onClose }: DialogProps) {
  // The page is read again after saving, while this still needs what the record said before.
  const [before] = useState(file.employee);
  const { employeeCode, name, designation, office, department, joinedOn, leftOn } = before;
  const blank = {
    employeeCode,
    name,
    designation,
    office,
    department,
    joinedOn: asTyped(joinedOn),
    leftOn: asTyped(leftOn),
  };
  return (
    <RecordDialog
      title={t('edit.title')}
      blank={blank}
      fields={(control) => (
        <>
          <DetailFields control={control} codeIsFixed={!file.reach.account} />
          {file.reach.account && (leftOn || !before.active) && (
            <DateField
              control={control}
              name="leftOn"
              label={t('person.optional', { label: t('person.leftOn') })}
            />
          )}
        </>
      )}
      call={(typed, step) => changePerson(id)({ ...editsIn(typed, blank), ...step })}
      outcome={({ employee }) => employee && <PostingOffer before={before} after={employee} />}
      onClose={onClose}
    />
  );
}

export function LeavingDialog({ file: { employee, staff }, id, onClose }: DialogProps) {
  return (
    <RecordDialog
      title={t('leaving.title')}
      blank={{ leftOn: asTyped(employee.leftOn) }}
      required={['leftOn']}
      fields={(control) => (
        <>
          <DateField control={control} name="leftOn" label={t('person.leftOn')} />
          <Text variant="small">{t('leaving.help', { name: employee.name })}</Text>
        </>
      )}
      call={(typed, step) => changePerson(id)({ ...typed, ...step })}
      outcome={() => (
        <>
          <ReduceCreditsOffer employeeId={id} />
          {staff > 0 && (
            <Notice tone="warning" text={t('leaving.staff', { name: employee.name, ...counted(staff) })} />
          )}
        </>
      )}
      onClose={onClose}
    />
  );
}

export const ReturningDialog = ({ id, onClose }: DialogProps) => (
  <RecordDialog
    title={t('returning.title')}
    blank={{}}
    call={(_, step) => changePerson(id)({ active: true, ...step })}
    onClose={onClose}
  />
);
