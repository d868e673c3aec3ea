import { StyleSheet, View } from 'react-native';
import { radius, space, tone as tones } from '../theme';
import { Button, type ButtonProps } from './Button';
import { Icon } from './Icon';
import { layout } from './layout';
import { Text } from './Text';
import { useAnnounce } from './useAnnounce';

const TONES = { error: tones.rejected, warning: tones.pending, plain: tones.plain };

interface Props {
  text: string;
  detail?: string;
  tone?: keyof typeof TONES;
  action?: Pick<ButtonProps, 'label' | 'onPress'>;
}

/** A message in place, spoken when it appears. */
export function Notice({ text, detail, tone = 'error', action }: Props) {
  const { ink, ground } = TONES[tone];
  useAnnounce([text, detail].join(' '));
  return (
    <View style={[styles.notice, { backgroundColor: ground }]}>
      <View role={tone === 'plain' ? 'status' : 'alert'} style={styles.message}>
        <Icon name={tone === 'plain' ? 'info' : 'alert'} size={20} colour={ink} />
        <View style={layout.fill}>
          <Text variant="smallStrong" colour={ink}>
            {text}
          </Text>
          {detail !== undefined && (
            <Text variant="small" colour={ink}>
              {detail}
            </Text>
          )}
        </View>
      </View>
      {action && <Button look="outline" {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { borderRadius: radius.control, padding: space.gap, gap: space.tight },
  message: { flexDirection: 'row', gap: space.tight },
});
