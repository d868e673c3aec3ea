import {
  blockedDates,
  chargesByYear,
  type DateRange,
  type LeaveApplication,
  restoredDates,
  toDays,
} from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useBalances } from '../../store/balances';
import { leaveTypeText } from '../../strings/format';
import { colour } from '../../theme';

/** Which balance, of which years, gave this leave its days or got them back. */
export function Charges({ leave }: { leave: LeaveApplication }) {
  const { t } = useTranslation();
  const balances = useBalances().data;
  const { status, chargedTo, leaveTypeCode } = leave;

  function sentences(code: string): string[] {
    const charged =
      code === leaveTypeCode ? leave : balances?.find((held) => held.leaveTypeCode === code)?.leaveType;
    const type = charged ? leaveTypeText(charged) : code;
    const byYear = (move: 'held' | 'used' | 'returned', dates: DateRange | null) =>
      (dates ? chargesByYear({ ...leave, ...dates }) : []).map(({ year, tenths }) =>
        t(`application.${move}`, { count: toDays(tenths), type, year }),
      );
    return [
      ...byYear(status === 'pending' ? 'held' : 'used', blockedDates(leave)),
      ...byYear('returned', status === 'rejected' ? leave : restoredDates(leave)),
    ];
  }

  return (
    <View style={layout.tinted}>
      {(chargedTo === null ? [t('leave.noBalanceTaken')] : sentences(chargedTo)).map((text) => (
        <Text key={text} variant="small" colour={colour.primary}>
          {text}
        </Text>
      ))}
    </View>
  );
}
