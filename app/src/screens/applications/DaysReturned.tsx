import { type LeaveApplication, type Span, yearOf } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '../../components/Text';
import { useBalances } from '../../store/balances';
import { useToday } from '../../store/hooks';
import { givingUpLines } from '../../strings/days';
import { colour } from '../../theme';

/** What deleting a leave, or cancelling the dates `givenUp`, will return. */
export function DaysReturned({ leave, givenUp = leave }: { leave: LeaveApplication; givenUp?: Span }) {
  useTranslation();
  const [balances, today] = [useBalances().data ?? [], useToday() ?? leave.fromDate];
  const [promise, ...lines] = givingUpLines(leave, givenUp, balances, yearOf(today));
  return (
    <View>
      <Text variant="smallStrong">{promise}</Text>
      {lines.map((line) => (
        <Text key={line} variant="small" colour={colour.body}>
          {line}
        </Text>
      ))}
    </View>
  );
}
