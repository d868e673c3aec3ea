import { statement } from '@employee-records/core/replies';
import { StyleSheet, View } from 'react-native';
import { Dialog } from '../../components/Dialog';
import { NotYet } from '../../components/Placeholder';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { type AccountLine, closingLines, pendingLines, periodsOf } from '../../screens/balances/accountLines';
import { accountPaper } from '../../screens/balances/accountPaper';
import { Lines } from '../../screens/balances/Lines';
import { get } from '../calls';
import { type Column, Table } from '../parts/Table';
import { useRead } from '../store';
import { t } from '../strings';

const struck = (text: string, { withdrawn }: AccountLine) =>
  text && <Text style={withdrawn && styles.withdrawn}>{text}</Text>;

const columns = (): Column<AccountLine>[] => [
  [t('translation:leaveAccount.columns.date'), 3, ({ date }) => date],
  [
    t('translation:leaveAccount.columns.entry'),
    6,
    (line) => (
      <View>
        {struck(line.title, line)}
        <Lines lines={line.notes} />
      </View>
    ),
  ],
  [t('translation:leaveAccount.columns.reference'), 4, (line) => struck(line.reference, line)],
  [t('translation:leaveAccount.columns.added'), 2, (line) => struck(line.added, line)],
  [t('translation:leaveAccount.columns.taken'), 2, (line) => struck(line.taken, line)],
  [
    t('translation:leaveAccount.columns.balance'),
    2,
    ({ balance }) => <Text variant="strong">{balance}</Text>,
  ],
];

interface Props {
  employeeId: string;
  type: { code: string; name: string };
  onClose(): void;
}

/** A person's whole account of one type, as it would be printed. */
export function AccountDialog({ employeeId, type, onClose }: Props) {
  const source = useRead(get(`people/${employeeId}/statement/${encodeURIComponent(type.code)}`, statement));
  const account = source.data;
  const title = t('translation:leaveAccount.titled', { type: type.name });
  return (
    <Dialog wide title={title} dismiss={{ label: t('balances.close'), onPress: onClose }}>
      {account ? (
        <>
          <PrintButton label={t('translation:leaveAccount.print')} paper={() => accountPaper(account)} />
          <Table label={title} columns={columns()} rows={periodsOf(account).flatMap(({ lines }) => lines)} />
          {account.pending.length > 0 && (
            <Text variant="strong">{t('translation:leaveAccount.pending')}</Text>
          )}
          <Lines
            lines={pendingLines(account).map(
              ({ reference, title, days }) => `${reference}, ${title}: ${days}`,
            )}
          />
          <Text variant="strong">{closingLines(account).join('\n')}</Text>
        </>
      ) : (
        <NotYet source={source} />
      )}
    </Dialog>
  );
}

const styles = StyleSheet.create({ withdrawn: { textDecorationLine: 'line-through' } });
