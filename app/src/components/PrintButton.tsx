import { mdiPrinterOutline } from '@mdi/js';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Paper } from '../printing/paper';
import { forgetPrinted, print } from '../printing/print';
import { Button, type ButtonProps } from './Button';
import { Notice } from './Notice';

export const PRINTER = { path: mdiPrinterOutline };

interface Props extends Omit<ButtonProps, 'onPress' | 'busy'> {
  paper(): Paper | Promise<Paper>;
}

export function PrintButton({ paper, ...button }: Props) {
  const { t } = useTranslation();
  const [state, setState] = useState<'ready' | 'printing' | 'failed'>('ready');
  // Also when the session ends, so that the next person at this computer cannot print it again.
  useEffect(() => forgetPrinted, []);

  async function onPress() {
    setState('printing');
    try {
      await print(await paper());
      setState('ready');
    } catch {
      setState('failed');
    }
  }

  return (
    <>
      <Button look="outline" icon={PRINTER} {...button} busy={state === 'printing'} onPress={onPress} />
      {state === 'failed' && <Notice text={t('printing.failed')} />}
    </>
  );
}
