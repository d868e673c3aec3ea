import type { CodesReply } from '@employee-records/core/office';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Notice } from '../../components/Notice';
import { NotYet } from '../../components/Placeholder';
import { PrintButton } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { refusalIn } from '../../services/failure';
import { issueCodes } from '../calls';
import { slipsPaper } from '../papers';
import { Wrap } from '../parts/arrangement';
import { FilterField, TickField, type Typed } from '../parts/fields';
import { LeftOut, SendingStatus } from '../parts/sending';
import { useRead, useSender } from '../store';
import { counted, t } from '../strings';

/** About a hundred sheets of paper. */
const SLIPS_AT_A_TIME = 1000;

export function SlipsPage() {
  const { control, watch } = useForm<Typed>({ defaultValues: { office: '', unused: '' } });
  const request = { new: true, office: watch('office') || undefined, unused: Boolean(watch('unused')) };
  const preview = useRead(issueCodes({ ...request, dryRun: true }));
  const sender = useSender<CodesReply>({ writes: true });
  // After a lost reply the slips may have been issued, so nobody is waiting. Only the same request gets them.
  const [unanswered, setUnanswered] = useState<object>();

  async function issue(asked: object) {
    const { error } = await sender.send(issueCodes(asked));
    setUnanswered(error && !refusalIn(error) ? asked : undefined);
  }

  if (sender.data) {
    const { items, remaining } = sender.data;
    return (
      <Card title={t('slips.ready', counted(items.length))}>
        <Notice tone="warning" text={t('slips.printNow')} />
        {remaining > 0 && <Text>{t('slips.remaining', counted(remaining))}</Text>}
        <Wrap>
          <PrintButton look="primary" label={t('slips.print')} paper={() => slipsPaper(items)} />
          <Button look="outline" label={t('translation:common.done')} onPress={sender.clear} />
        </Wrap>
      </Card>
    );
  }

  if (unanswered) {
    return (
      <Card>
        <SendingStatus sender={sender} />
        <Wrap>
          <Button
            label={t('translation:common.retry')}
            busy={sender.sending}
            onPress={() => issue(unanswered)}
          />
        </Wrap>
      </Card>
    );
  }

  const waiting = preview.data?.remaining ?? 0;
  const limit = Math.min(waiting, SLIPS_AT_A_TIME);
  // Replacing slips in batches would pick the same people each time.
  const tooMany = request.unused && waiting > limit;
  return (
    <Card>
      <Text>{t('slips.help')}</Text>
      <FilterField control={control} name="office" />
      <TickField control={control} name="unused" label={t('slips.unused')} />
      {preview.data ? (
        <Notice
          tone="plain"
          text={waiting > 0 ? t('slips.waiting', counted(waiting)) : t('slips.none')}
          detail={tooMany ? t('slips.oneOffice') : undefined}
        />
      ) : (
        <NotYet source={preview} />
      )}
      <LeftOut people={preview.data?.leftOut ?? []} />
      <SendingStatus sender={sender} />
      <Wrap>
        {limit > 0 && (
          <Button
            label={t('slips.issue', counted(limit))}
            busy={sender.sending}
            onPress={() => issue({ ...request, limit })}
          />
        )}
      </Wrap>
    </Card>
  );
}
