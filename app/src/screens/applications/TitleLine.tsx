import type { Application } from '@employee-records/core';
import { View } from 'react-native';
import { layout } from '../../components/layout';
import { Text } from '../../components/Text';
import { applicationTitle } from '../../strings/format';
import { IconLine } from './IconLine';
import { KindIcon } from './KindIcon';
import { Standing } from './Standing';

export function TitleLine({ application, heading }: { application: Application; heading?: boolean }) {
  return (
    <View style={[layout.spread, { rowGap: 4 }]}>
      <IconLine icon={<KindIcon application={application} size={heading ? 24 : 20} />}>
        <Text variant={heading ? 'heading' : 'strong'} level={heading ? 2 : undefined}>
          {applicationTitle(application)}
        </Text>
      </IconLine>
      <Standing application={application} />
    </View>
  );
}
