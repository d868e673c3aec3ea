import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';

export function DiscardDraft({ unconfirmed, onDiscard }: { unconfirmed: boolean; onDiscard(): void }) {
  const { t } = useTranslation();
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Button look="link" label={t('form.discard')} onPress={() => setAsking(true)} />
      {asking && (
        <Dialog
          title={t('form.discardTitle')}
          dismiss={{ label: t('form.keepDraft'), onPress: () => setAsking(false) }}
          confirm={{ label: t('form.discardConfirm'), look: 'danger', onPress: onDiscard }}
        >
          <Text>{t('form.discardBody')}</Text>
          {unconfirmed && <Notice tone="warning" text={t('form.discardUnconfirmed')} />}
        </Dialog>
      )}
    </>
  );
}

interface ChoiceProps {
  /** What the draft is, since the dialog hides much of it. */
  gist: string;
  unconfirmed: boolean;
  goOn(): void;
  startAnew(): void;
}

/** For someone who set out to start an application while a different one is waiting as a draft. */
export function DraftChoice({ gist, unconfirmed, goOn, startAnew }: ChoiceProps) {
  const { t } = useTranslation();
  return (
    <Dialog
      title={t('draftChoice.title')}
      dismiss={{ label: t('draftChoice.goOn'), onPress: goOn }}
      confirm={{ label: t('draftChoice.startAnew'), look: 'danger', onPress: startAnew }}
    >
      {gist !== '' && <Text variant="strong">{gist}</Text>}
      <Text>{t('draftChoice.body')}</Text>
      {unconfirmed && <Notice tone="warning" text={t('form.discardUnconfirmed')} />}
    </Dialog>
  );
}
