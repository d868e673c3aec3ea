import {
  LIMITS,
  parseFields,
  type TourApplication,
  tourSubmission,
  TRAVEL_MODES,
  withLatinDigits,
} from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { Card } from '../../components/Card';
import { Select } from '../../components/form/Select';
import { TextField } from '../../components/form/TextField';
import { useDraftForm } from '../../components/form/useDraftForm';
import { ApplicationForm } from '../applications/ApplicationForm';
import { useFollowed } from '../applications/FollowUp';
import type { ScreenProps } from '../routes';

const blank = {
  destination: '',
  purpose: '',
  fromDate: '',
  toDate: '',
  mode: '',
  estimatedCost: '',
  extends: '',
};

/** Blank is no estimate. Commas may group the digits; anything else is a number that the schema refuses. */
function rupeesIn(typed: string): number | null {
  const text = withLatinDigits(typed.trim());
  if (text === '') return null;
  return /^(\d+|\d{1,3}(,\d{2,3})*,\d{3})$/.test(text) ? Number(text.replaceAll(',', '')) : -1;
}

function valuesFrom(earlier: TourApplication): Partial<typeof blank> {
  const { destination, purpose, mode } = earlier;
  // The cost of a tour that is being extended has been approved already.
  const cost = earlier.status === 'rejected' ? earlier.estimatedCost : null;
  return { destination, purpose, mode, estimatedCost: cost?.toString() ?? '' };
}

export function NewTourScreen({ navigation, route: { params } }: ScreenProps<'NewTour'>) {
  const { t } = useTranslation();
  const followed = useFollowed('tour', params?.follows);
  const draft = useDraftForm({
    slot: 'tour',
    blank,
    preset: followed && { ...valuesFrom(followed.earlier), ...followed.start },
    onPresetUsed: () => navigation.setParams({ follows: undefined }),
    parse: (values) =>
      parseFields(tourSubmission, { ...values, estimatedCost: rupeesIn(values.estimatedCost) }),
  });
  const { control } = draft.form;
  const modes = TRAVEL_MODES.map((value) => ({ value, label: t(`tour.modes.${value}`) }));
  return (
    <ApplicationForm
      kind="tour"
      draft={draft}
      first={
        <Card>
          <TextField control={control} name="destination" label={t('tour.destination')} />
          <TextField
            control={control}
            name="purpose"
            label={t('tour.purpose')}
            limit={LIMITS.longText}
            multiline
          />
        </Card>
      }
      last={
        <Card>
          <Select
            control={control}
            name="mode"
            label={t('tour.mode')}
            prompt={t('tour.chooseMode')}
            options={modes}
          />
          <TextField
            control={control}
            name="estimatedCost"
            label={t('common.optional', { label: t('tour.costInRupees') })}
            inputMode="numeric"
          />
        </Card>
      }
    />
  );
}
