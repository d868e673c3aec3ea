import type { ImportReport } from '@employee-records/core/import-messages';
import { DownloadButton } from '../parts/sending';
import { t } from '../strings';
import { pathOf } from './calls';

/** For each type whose rule a preview changes, the figures that keep its earlier years as they are. */
export function BroughtForwardFiles({ report }: { report: Pick<ImportReport, 'noteDetails'> }) {
  return report.noteDetails
    .filter(({ code }) => code === 'changed-for-every-year')
    .map(({ values }) => String(values.type))
    .map((type) => (
      <DownloadButton
        key={type}
        label={t('leaveTypes.broughtForward', { type })}
        path={`${pathOf(type)}/brought-forward`}
        saveAs={`brought-forward-${type}.csv`}
      />
    ));
}
