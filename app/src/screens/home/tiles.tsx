import type { Me } from '@employee-records/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Badge } from 'react-native-paper';
import { Card } from '../../components/Card';
import { Icon, type IconName } from '../../components/Icon';
import { layout } from '../../components/layout';
import { Ring } from '../../components/Ring';
import { Text } from '../../components/Text';
import { figureText, leaveTypeText } from '../../strings/format';
import { colour, font, space } from '../../theme';
import { IconLine } from '../applications/IconLine';
import { LeaveIcon } from '../applications/KindIcon';
import type { Holding } from '../balances/holdings';
import { useStack } from '../routes';

const MARK = 40;

export function HoldingTile({ holding: { type, balance }, year }: { holding: Holding; year: number }) {
  const { t } = useTranslation();
  const navigation = useStack();
  return (
    <Card
      hint={t('home.applyHint')}
      onPress={() => navigation.navigate('NewLeave', { type: type.code })}
      style={styles.holding}
    >
      <IconLine icon={<LeaveIcon type={type} size={18} />}>
        <Text variant="smallStrong">{leaveTypeText(type)}</Text>
      </IconLine>
      <View style={styles.ringRow}>
        {balance && <Ring balance={balance} size={52} />}
        <View style={styles.captions}>
          <Text variant="caption">
            {balance
              ? t('home.left', {
                  available: figureText(balance.available),
                  opening: figureText(balance.opening),
                })
              : t('home.notRecorded', { year })}
          </Text>
          {balance && balance.pending > 0 && (
            <Text variant="caption" colour={colour.warning}>
              {t('home.pending', { days: balance.pending })}
            </Text>
          )}
        </View>
      </View>
      {balance && balance.usable < balance.available && (
        <Text variant="caption" colour={colour.warning}>
          {t('home.usable', { usable: balance.usable })}
        </Text>
      )}
    </Card>
  );
}

interface TileProps {
  title: string;
  caption?: string;
  onPress(): void;
}

/** A card as wide as the page, with a mark at its start. */
export function WideTile({ mark, title, caption, onPress }: TileProps & { mark: ReactNode }) {
  return (
    <Card onPress={onPress} style={layout.row}>
      <View aria-hidden style={styles.mark}>
        {mark}
      </View>
      <View style={layout.fill}>
        <Text variant="strong">{title}</Text>
        <Text variant="small">{caption}</Text>
      </View>
      <Icon name="right" />
    </Card>
  );
}

export function ApprovalsTile({ counts }: Pick<Me, 'counts'>) {
  const { t } = useTranslation();
  const navigation = useStack();
  const { pendingApprovals: count, pendingLeaveApprovals: leave, pendingTourApprovals: tours } = counts;
  const split = t('home.approvalsSplit', {
    leave: t('home.leaveCount', { count: leave }),
    tours: t('home.tourCount', { count: tours }),
  });
  return (
    <WideTile
      mark={
        <Badge size={MARK} allowFontScaling={false} style={[styles.badge, count > 0 && styles.waiting]}>
          {count}
        </Badge>
      }
      title={t('home.approvals', { count })}
      caption={count > 0 ? split : t('home.nothingWaiting')}
      onPress={() => navigation.navigate('Approvals', { kind: leave === 0 && tours > 0 ? 'tour' : 'leave' })}
    />
  );
}

export function LinkTile({ icon, title, caption, onPress }: TileProps & { icon: IconName }) {
  return (
    <Card onPress={onPress} style={styles.link}>
      <Icon name={icon} size={28} />
      <Text variant="strong">{title}</Text>
      {caption !== undefined && <Text variant="small">{caption}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  holding: { flexGrow: 1, padding: space.gap, paddingTop: 10, gap: 4 },
  captions: { flex: 1, minWidth: 'auto' },
  ringRow: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.tight },
  mark: {
    minWidth: MARK,
    height: MARK,
    borderRadius: MARK / 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colour.tint,
  },
  badge: { fontFamily: font.semibold, fontSize: 16, color: colour.primary, backgroundColor: colour.tint },
  waiting: { backgroundColor: colour.accent },
  link: { flexGrow: 1, gap: 0, paddingVertical: space.gap },
});
