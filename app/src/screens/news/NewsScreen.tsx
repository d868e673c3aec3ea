import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Card } from '../../components/Card';
import { Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { List } from '../../components/scrolling';
import { Text } from '../../components/Text';
import { useAppSelector } from '../../store/hooks';
import { headlineOf } from '../../store/sync/news';
import { briefTitle, momentText, rangeText } from '../../strings/format';
import { useStack } from '../routes';

/** Where an alert about several applications leads, when no one list holds them all. */
export function NewsScreen() {
  const { t } = useTranslation();
  const navigation = useStack();
  const news = useAppSelector((state) => state.sync.news);
  return (
    <Screen title={t('alerts.list')}>
      <List
        data={news}
        ListEmptyComponent={<Placeholder title={t('alerts.none')} />}
        renderItem={({ item }) => {
          const { kind, id } = item.application;
          return (
            <Card onPress={() => navigation.navigate(item.mine ? 'Application' : 'Review', { kind, id })}>
              <View>
                <Text variant="strong">{headlineOf(item)}</Text>
                <Text variant="small">
                  {t('common.pair', {
                    first: briefTitle(item.application),
                    second: rangeText(item.application),
                  })}
                </Text>
                <Text variant="caption">{momentText(item.at)}</Text>
              </View>
            </Card>
          );
        }}
      />
    </Screen>
  );
}
