import { handoverRequest, type MovedReply } from '@employee-records/core/office';
import * as z from 'zod';
import { Text } from '../../components/Text';
import { changeOfficer, handBack, handOver, reassign } from '../calls';
import { ActionDialog } from '../parts/ActionDialog';
import { PersonField, TickField } from '../parts/fields';
import { RecordDialog } from '../parts/RecordDialog';
import { NO_OFFICER, useCandidates, useNoOfficerChoice } from '../people/officers';
import { counted, personText, t } from '../strings';
import type { DialogProps } from './dialog';

const moved = (reply: MovedReply) => t('moved', reply);
const noFields = { blank: {}, schema: z.object({}), toRequest: () => ({}) };

export function OfficerDialog({ file, id, onClose }: DialogProps) {
  const only = useCandidates(id);
  const noOfficer = useNoOfficerChoice();
  return (
    <RecordDialog
      title={t('officer.title')}
      blank={{ officerId: '', reassign: 'yes' }}
      fields={(control) => (
        <PersonField
          control={control}
          name="officerId"
          label={t('officer.new')}
          only={only}
          suggested={file.employee.reportingOfficerId ? noOfficer : []}
        />
      )}
      call={({ officerId, reassign }, step) =>
        changeOfficer(id)({
          officerId: officerId === NO_OFFICER ? null : officerId,
          reassign: Boolean(reassign),
          ...step,
        })
      }
      offers={({ report }, control) =>
        report.movableApplications > 0 && (
          <TickField
            control={control}
            name="reassign"
            label={t('officer.reassign', counted(report.movableApplications))}
          />
        )
      }
      outcome={(reply) => <Text>{t('reassign.done', reply)}</Text>}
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
