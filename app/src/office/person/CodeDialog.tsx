import { codesRequest, type CodesReply } from '@employee-records/core/office';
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

export const CodeDialog = ({ file, id, onClose }: DialogProps) => (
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
