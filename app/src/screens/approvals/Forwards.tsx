import type { Application } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { PersonLine } from '../../components/PersonLine';
import { Text } from '../../components/Text';
import { momentText } from '../../strings/format';
import { colour } from '../../theme';

/** Who passed it up, and what they said, for the officer who must now decide. */
export function Forwards({ application }: { application: Application }) {
  const { t } = useTranslation();
  return application.forwards.map(({ by, remarks, at }) => (
    <Card key={at}>
      <PersonLine
        above={t('forward.by')}
        name={by.name}
        below={t('common.pair', { first: by.designation, second: momentText(at) })}
      />
      {remarks !== null && (
        <Text variant="small" colour={colour.body} selectable>
          {t('application.remarks', { text: remarks })}
        </Text>
      )}
    </Card>
  ));
}
