import { mdiAccountPlus } from '@mdi/js';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Field } from '../../components/form/Field';
import { Searchbar } from '../../components/Searchbar';
import { getPeople } from '../calls';
import { Wrap } from '../parts/arrangement';
import { FilterField, type Typed, useSettled } from '../parts/fields';
import { PersonRow } from '../parts/PersonRow';
import { DownloadButton } from '../parts/sending';
import { Pages } from '../parts/Table';
import { AddPersonDialog } from '../people/AddPersonDialog';
import { usePlace } from '../places';
import { t } from '../strings';

export function PeoplePage() {
  const place = usePlace();
  const [typed, setTyped] = useState(place.q);
  const [adding, setAdding] = useState(false);
  const { control, watch } = useForm<Typed>({ defaultValues: { office: '' } });
  const query = { q: useSettled(typed), office: watch('office') || undefined };

  function search(text: string) {
    setTyped(text);
    place.keepSearch(text);
  }
  return (
    <Card>
      <Wrap>
        <Button icon={{ path: mdiAccountPlus }} label={t('add.title')} onPress={() => setAdding(true)} />
        <DownloadButton label={t('people.download')} path="staff-list" saveAs="employees.csv" />
      </Wrap>
      {adding && <AddPersonDialog onClose={() => setAdding(false)} />}
      <Wrap width={280}>
        <Field label={t('people.search')} error={undefined}>
          <Searchbar
            autoFocus
            label={t('people.search')}
            placeholder={t('people.example')}
            value={typed}
            onChangeText={search}
          />
        </Field>
        <FilterField control={control} name="office" />
      </Wrap>
      <Pages call={(page) => getPeople({ ...query, ...page })} empty={t('people.none')}>
        {(people) => (
          <View>
            {people.map((person) => (
              <PersonRow
                key={person.id}
                person={person}
                remark={person.active ? undefined : t('person.left')}
              />
            ))}
          </View>
        )}
      </Pages>
    </Card>
  );
}
