import type { Person } from '@employee-records/core';
import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { layout } from '../../components/layout';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { colour, space } from '../../theme';
import { usePlace } from '../places';

/** Opens the person's page. */
export function PersonRow({ person, remark }: { person: Person; remark?: string }) {
  const { open } = usePlace();
  return (
    <Touchable onPress={() => open('people', person.id)} style={[layout.row, styles.row]}>
      <View style={layout.fill}>
        <PersonLine
          name={person.name}
          below={[person.employeeCode, person.designation, person.office].join(' · ')}
        >
          {remark !== undefined && (
            <Text variant="small" colour={colour.warning} style={layout.shrink}>
              {remark}
            </Text>
          )}
        </PersonLine>
      </View>
      <Icon name="right" colour={colour.outline} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: space.tight, borderTopWidth: 1, borderTopColor: colour.divider },
});
