import type { LeaveType } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { Card } from '../../components/Card';
import { ChoiceRow } from '../../components/Choices';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { useStatementReader } from '../../store/balances/statement';
import { useOnline } from '../../store/hooks';
import { leaveTypeText } from '../../strings/format';
import { accountPaper } from './accountPaper';

/** `types` are those that the employee holds. Audit and pension ask for one that carries, so those come first. */
export function PrintAccount({ types }: { types: readonly LeaveType[] }) {
  const { t } = useTranslation();
  const [online, readStatement] = [useOnline(), useStatementReader()];
  const [chosen, choose] = useState<string>();
  const options = [...types]
    .sort((a, b) => Number(b.carriesForward) - Number(a.carriesForward))
    .map((type) => ({ value: type.code, label: leaveTypeText(type) }));
  const code = chosen ?? options[0]?.value;
  if (code === undefined) return null;
  return (
    <Card title={t('leaveAccount.title')}>
      <Text variant="small">{t(online ? 'leaveAccount.help' : 'leaveAccount.offline')}</Text>
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        <ChoiceRow
          look="chips"
          label={t('leaveAccount.type')}
          options={options}
          value={code}
          onChange={choose}
        />
      </ScrollView>
      <PrintButton
        label={t('leaveAccount.print')}
        disabled={!online}
        paper={async () => accountPaper(await readStatement(code))}
      />
    </Card>
  );
}
