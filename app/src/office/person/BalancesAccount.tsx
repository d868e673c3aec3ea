import type { LeaveType } from '@employee-records/core';
import { statement } from '@employee-records/core/replies';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { NotYet } from '../../components/Placeholder';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { type AccountLine, closingLines, pendingLines, periodsOf } from '../../screens/balances/accountLines';
import { accountPaper } from '../../screens/balances/accountPaper';
import { Lines } from '../../screens/balances/Lines';
import { leaveTypeText } from '../../strings/format';
import { get } from '../calls';
import { Wrap } from '../parts/arrangement';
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

/** The account opens below the balances, which may be the last thing in view. */
const scrollTo = (start: HTMLElement | null) => start?.scrollIntoView();

interface Props {
  employeeId: string;
  type: LeaveType;
  onClose(): void;
}

/** A person's whole account of one type, as it would be printed. */
export function LeaveAccount({ employeeId, type, onClose }: Props) {
  const source = useRead(get(`people/${employeeId}/statement/${encodeURIComponent(type.code)}`, statement));
  const account = source.data;
  if (!account) return <NotYet source={source} />;
  const title = t('translation:leaveAccount.titled', { type: leaveTypeText(type) });
  const pending = pendingLines(account).map((leave) => `${leave.reference}, ${leave.title}: ${leave.days}`);
  return (
    <>
      <div key={type.code} ref={scrollTo} />
      <Text variant="strong" level={3}>
        {title}
      </Text>
      <Lines lines={closingLines(account)} />
      <Wrap>
        <PrintButton label={t('translation:leaveAccount.print')} paper={() => accountPaper(account)} />
        <Button look="outline" label={t('balances.close')} onPress={onClose} />
      </Wrap>
      <Table label={title} columns={columns()} rows={periodsOf(account).flatMap(({ lines }) => lines)} />
      {pending.length > 0 && <Text variant="smallStrong">{t('translation:leaveAccount.pending')}</Text>}
      <Lines lines={pending} />
    </>
  );
}

const styles = StyleSheet.create({ withdrawn: { textDecorationLine: 'line-through' } });
