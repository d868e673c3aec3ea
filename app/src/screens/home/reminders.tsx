import type { Kind } from '@employee-records/core';
import { mdiBellOutline, mdiPencilOutline } from '@mdi/js';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { useHeldApplications } from '../../store/applications';
import { useDraft } from '../../store/drafts';
import { useAppSelector, useToday } from '../../store/hooks';
import { useAttempt } from '../../store/outbox/hooks';
import { isUnsettled } from '../../store/outbox/attempt';
import { applicationTitle, momentText, rangeText } from '../../strings/format';
import { KindIcon } from '../applications/KindIcon';
import { FORM_ROUTE, useStack } from '../routes';
import { WideTile } from './tiles';

/** The approved leave that is under way, or else the next to start. */
export function NextLeaveTile() {
  const { t } = useTranslation();
  const navigation = useStack();
  const [applications, today] = [useHeldApplications('leave').data ?? [], useToday()];
  if (!today) return null;
  const [next] = applications
    .filter(({ status, toDate }) => status === 'approved' && toDate >= today)
    .sort((a, b) => (a.fromDate < b.fromDate ? -1 : 1));
  if (!next) return null;
  return (
    <WideTile
      mark={<KindIcon application={next} />}
      title={t(next.fromDate <= today ? 'home.onLeave' : 'home.nextLeave')}
      caption={t('common.pair', { first: rangeText(next), second: applicationTitle(next) })}
      onPress={() => navigation.navigate('Application', { kind: 'leave', id: next.id })}
    />
  );
}

/** Only for a draft that is surely unsent. One that may have gone through has a notice of its own. */
export function DraftTile({ kind }: { kind: Kind }) {
  const { t } = useTranslation();
  const navigation = useStack();
  const draft = useDraft(kind);
  const attempt = useAttempt(kind);
  if (!draft || isUnsettled(attempt)) return null;
  return (
    <WideTile
      mark={<Icon name={{ path: mdiPencilOutline }} />}
      title={t(`${kind}.draft`)}
      caption={t('home.draftHelp')}
      onPress={() => navigation.navigate(FORM_ROUTE[kind])}
    />
  );
}

/** The way back to what the alerts told, once they have gone. */
export function NewsTile() {
  const { t } = useTranslation();
  const navigation = useStack();
  const latest = useAppSelector((state) => state.sync.news[0]);
  if (!latest) return null;
  return (
    <WideTile
      mark={<Icon name={{ path: mdiBellOutline }} />}
      title={t('alerts.list')}
      caption={momentText(latest.at)}
      onPress={() => navigation.navigate('News')}
    />
  );
}
