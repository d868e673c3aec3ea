import { type Application, applicantAction } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { ConnectNotice, WriteStatus } from '../../components/form/WriteStatus';
import { Notice } from '../../components/Notice';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Screen } from '../../components/Screen';
import { Page } from '../../components/scrolling';
import { useApplication } from '../../store/applications';
import { useOnline, useToday } from '../../store/hooks';
import { useWrite, type Writer } from '../../store/outbox/hooks';
import { useMe } from '../../store/session/profile';
import { space } from '../../theme';
import { type ScreenProps, useBackWhen } from '../routes';
import { SanctionSlipButton } from '../slip/SanctionSlipButton';
import { CancelDialog } from './CancelDialog';
import { ChangedNotice, withoutChanged } from './ChangedNotice';
import { Charges } from './Charges';
import { DeleteDialog } from './DeleteDialog';
import { UnconfirmedNotice } from './UnconfirmedNotice';
import { factsOf } from './facts';
import { FollowUpButton } from './FollowUp';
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
  if (!action && asking) return <Notice text={t('rules.already-ended')} />;
  if (!action) return writer.failure && !writer.unconfirmed ? status : null;

  const dialog = { application, writer, onClose: () => setAsking(false) };
  return (
    <>
      {!asking && (writer.unconfirmed ? <ConnectNotice /> : status)}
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
  const employee = useMe().data?.employee;
  const applicant = employee
    ? t('common.pair', { first: employee.name, second: employee.employeeCode })
    : null;
  useBackWhen(writer.done && !application);

  return (
    <Screen title={t(`${kind}.detail`)} sources={[source]}>
      <ChangedNotice writer={writer} gone={application === null} />
      {application && (
        <View style={writer.unconfirmed && styles.unconfirmed}>
          <UnconfirmedNotice application={application} writer={writer} />
        </View>
      )}
      <Page>
        {application === undefined && <NotYet source={source} />}
        {application === null && <Placeholder icon="delete" title={t('application.deleted')} />}
        {application && (
          <>
            <Card>
              <TitleLine heading application={application} />
              <Facts facts={[...factsOf(application), [t('application.applicant'), applicant]]} />
              {application.kind === 'leave' && <Charges leave={application} />}
            </Card>
            <StatusHistory application={application} />
            <SanctionSlipButton application={application} />
            <FollowUpButton application={application} />
            <Action key={application.version} application={application} writer={writer} />
          </>
        )}
      </Page>
    </Screen>
  );
}

const styles = StyleSheet.create({ unconfirmed: { paddingHorizontal: space.page, paddingTop: space.page } });
