import type { Person } from '@employee-records/core';
import { handoverRequest, type MovedReply, officerRequest } from '@employee-records/core/office';
import * as z from 'zod';
import { useMe } from '../../store/session/profile';
import { changeOfficer, handBack, handOver, reassign } from '../calls';
import { ActionDialog } from '../parts/ActionDialog';
import { PersonField, TickField } from '../parts/fields';
import { personText, t } from '../strings';
import type { DialogProps } from './dialog';

const moved = (reply: MovedReply) => t('moved', reply);
const noFields = { blank: {}, schema: z.object({}), toRequest: () => ({}) };

/** Who can be chosen as an officer for, or in place of, this person. */
function useCandidates(id: string) {
  const clerkId = useMe().data?.employee.id;
  return (person: Person) => person.active && person.id !== id && person.id !== clerkId;
}

export function OfficerDialog({ file, id, onClose }: DialogProps) {
  const only = useCandidates(id);
  return (
    <ActionDialog
      title={t('officer.title')}
      blank={{ officerId: '', reassign: 'yes' }}
      schema={officerRequest}
      toRequest={(typed) => ({ ...typed, reassign: Boolean(typed.reassign) })}
      fields={(control) => (
        <>
          <PersonField control={control} name="officerId" label={t('officer.new')} only={only} />
          <TickField control={control} name="reassign" label={t('officer.reassign')} />
        </>
      )}
      promise={() => t('officer.promise', file.employee)}
      call={changeOfficer(id)}
      outcome={(reply) => t('officer.done', reply)}
      onClose={onClose}
    />
  );
}

export function HandOverDialog({ file: { employee, officer, staff }, id, onClose }: DialogProps) {
  const only = useCandidates(id);
  const above = employee.reportingOfficerId;
  const suggested =
    above && (!officer || only(officer))
      ? [{ value: above, label: officer ? personText(officer) : t('handOver.above') }]
      : [];
  return (
    <ActionDialog
      title={t('handOver.title')}
      blank={{ toId: '' }}
      schema={handoverRequest}
      toRequest={(typed) => ({ ...typed, fromId: id })}
      fields={(control) => (
        <PersonField
          control={control}
          name="toId"
          label={t('handOver.to')}
          only={only}
          suggested={suggested}
        />
      )}
      promise={() => t('handOver.promise', { name: employee.name, staff })}
      call={handOver}
      outcome={moved}
      onClose={onClose}
    />
  );
}

export const HandBackDialog = ({ file, id, onClose }: DialogProps) => (
  <ActionDialog
    {...noFields}
    title={t('handBack.title')}
    promise={() => t('handBack.promise', file.employee)}
    call={handBack(id)}
    outcome={moved}
    onClose={onClose}
  />
);

export const ReassignDialog = ({ file, id, onClose }: DialogProps) => (
  <ActionDialog
    {...noFields}
    title={t('reassign.title')}
    promise={() => t('reassign.promise', file.employee)}
    call={reassign(id)}
    outcome={(reply) => t('reassign.done', reply)}
    onClose={onClose}
  />
);
