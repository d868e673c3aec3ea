import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { isMissing } from '../services/failure';
import { useOnline } from '../store/hooks';
import type { Source } from '../store/source';
import { colour, space } from '../theme';
import { Button, type ButtonProps } from './Button';
import { failureText } from './failureText';
import { Icon, type IconName } from './Icon';
import { Text } from './Text';

interface Props {
  title: string;
  help?: string;
  icon?: IconName;
  action?: Pick<ButtonProps, 'label' | 'busy' | 'onPress'>;
}

/** What stands where there is nothing to list. */
export function Placeholder({ title, help, icon = 'empty', action }: Props) {
  return (
    <View style={styles.middle}>
      <Icon name={icon} size={56} colour={colour.outline} />
      <View role="status">
        <Text variant="strong" centred>
          {title}
        </Text>
        {help !== undefined && (
          <Text variant="small" centred>
            {help}
          </Text>
        )}
      </View>
      {action && <Button look="outline" {...action} />}
    </View>
  );
}

/** Stands in for data that has never arrived, so that it is not mistaken for zero or for no records. */
export function NotYet({ source }: { source: Source<unknown> }) {
  const { t } = useTranslation();
  const online = useOnline();
  if (!online && !source.fetching)
    return (
      <Placeholder icon="offline" title={t('network.notFetched')} help={t('network.notFetchedOffline')} />
    );
  if (isMissing(source.failure)) return <Placeholder title={t('rules.not-found')} />;
  if (source.failure) {
    const retry = { label: t('common.retry'), onPress: source.refresh };
    return (
      <Placeholder
        icon="alert"
        title={t('network.notFetched')}
        help={failureText(source.failure)}
        action={retry}
      />
    );
  }
  return (
    <View style={styles.middle}>
      <ActivityIndicator size="large" color={colour.primary} aria-label={t('common.loading')} />
    </View>
  );
}

const styles = StyleSheet.create({
  middle: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.gap,
    padding: 2 * space.page,
  },
});
