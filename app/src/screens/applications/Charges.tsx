import type { LeaveApplication } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { useBalances } from '../../store/balances';
import { chargeLines } from '../../strings/days';
import { colour } from '../../theme';

export function Charges({ leave }: { leave: LeaveApplication }) {
  useTranslation();
  const balances = useBalances().data ?? [];
  return (
    <View style={layout.tinted}>
      {chargeLines(leave, balances).map((text) => (
        <Text key={text} variant="small" colour={colour.primary}>
          {text}
        </Text>
      ))}
    </View>
  );
}
