import { type Application, applicantAction } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { WriteStatus } from '../../components/form/WriteStatus';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { useOnline, useToday } from '../../store/hooks';
import { useApplication } from '../../store/sources';
import { useWrite, type Writer } from '../../store/useWrite';
import { applicationTitle } from '../../strings/format';
import { type ScreenProps, useBackWhen } from '../routes';
import { CancelDialog } from './CancelDialog';
import { ChangedNotice, withoutChanged } from './ChangedNotice';
import { DeleteDialog } from './DeleteDialog';
import { factsOf } from './facts';
import { StatusHistory } from './StatusHistory';
import { TitleLine } from './TitleLine';

/** The one action that the status allows. Keyed by version, so a question never outlives what it asked about. */
function Action({ application, writer }: { application: Application; writer: Writer }) {
  const { t } = useTranslation();
  const today = useToday();
  const online = useOnline();
  const [asking, setAsking] = useState(false);
  const action = today && applicantAction(application, today);
  const status = <WriteStatus writer={withoutChanged(writer)} />;
  if (!action) return writer.failure && !writer.unconfirmed ? status : null;

  const dialog = { application, writer, onClose: () => setAsking(false) };
  return (
    <>
      {!asking && status}
      <Button
        look="dangerOutline"
        icon={action === 'delete' ? 'delete' : 'close'}
        label={action === 'delete' ? t('application.delete') : t(`${application.kind}.cancel`)}
        disabled={!online}
        onPress={() => {
          writer.clearFailure();
          setAsking(true);
        }}
      />
      {asking &&
        (action === 'delete' ? <DeleteDialog {...dialog} /> : <CancelDialog {...dialog} today={today} />)}
    </>
  );
}

export function ApplicationScreen({
  route: {
    params: { kind, id },
  },
}: ScreenProps<'Application'>) {
  const { t } = useTranslation();
  const source = useApplication(kind, id);
  const writer = useWrite(id);
  const application = source.data;
  useBackWhen(writer.done && !application);

  return (
    <Screen title={t(`${kind}.detail`)} sources={[source]}>
      <ChangedNotice writer={writer} />
      <Page>
        {application === undefined && <NotYet source={source} />}
        {application === null && <Placeholder icon="delete" title={t('application.deleted')} />}
        {application && (
          <>
            <Card>
              <TitleLine heading title={applicationTitle(application)} status={application.status} />
              <Facts facts={factsOf(application)} />
            </Card>
            <StatusHistory application={application} />
            <Action key={application.version} application={application} writer={writer} />
          </>
        )}
      </Page>
    </Screen>
  );
}
