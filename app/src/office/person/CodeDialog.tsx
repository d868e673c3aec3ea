import { codesRequest, type CodesReply } from '@employee-records/core/office';
import { Dialog } from '../../components/Dialog';
import { Figures } from '../../components/Figures';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { dateText } from '../../strings/format';
import { issueCodes } from '../calls';
import { codeText, lastDayOf, slipsPaper } from '../papers';
import { ActionDialog } from '../parts/ActionDialog';
import { t } from '../strings';
import type { DialogProps } from './dialog';

function issued({ items: [slip] }: CodesReply) {
  if (!slip) return t('person.left');
  return (
    <>
      <Figures live figures={[{ value: codeText(slip.oneTimeCode), caption: t('slip.oneTimeCode') }]} />
      <Text>{t('code.done', { name: slip.name, date: dateText(lastDayOf(slip)) })}</Text>
      <PrintButton label={t('code.print')} paper={() => slipsPaper([slip])} />
    </>
  );
}

const AskAnother = ({ file, onClose }: DialogProps) => (
  <Dialog title={t('code.title')} dismiss={{ label: t('translation:common.close'), onPress: onClose }}>
    <Text>{t(file.isClerk ? 'code.forClerk' : 'code.forOwnOfficer', file.employee)}</Text>
    <Text variant="strong" selectable>
      employee-records codes {file.employee.employeeCode}
    </Text>
  </Dialog>
);

export const CodeDialog = (props: DialogProps) =>
  props.file.reach.account ? <IssueCode {...props} /> : <AskAnother {...props} />;

const IssueCode = ({ file, id, onClose }: DialogProps) => (
  <ActionDialog
    title={t('code.title')}
    blank={{}}
    schema={codesRequest}
    toRequest={() => ({ employeeIds: [id] })}
    promise={() => t('code.promise', file.employee)}
    call={issueCodes}
    outcome={issued}
    onClose={onClose}
  />
);
