import type { CreditItem, CreditItems, ItemsQuery } from '@employee-records/core/office';
import { useEffect, useState } from 'react';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Searchbar } from '../../components/Searchbar';
import { Text } from '../../components/Text';
import { figureText } from '../../strings/format';
import { colour } from '../../theme';
import { Wrap } from '../parts/arrangement';
import { useSettled } from '../parts/fields';
import { deskWords } from '../parts/Preview';
import { type Column, PagedTable } from '../parts/Table';
import { counted, t } from '../strings';

interface Props {
  listed: CreditItems;
  /** What was asked for, and how to ask for other people of an order too long to be listed at once. */
  query: ItemsQuery;
  onQuery(query: ItemsQuery): void;
  why?(item: CreditItem): string | undefined;
  action?: Column<CreditItem>;
}

const FITS_A_GLANCE = 10;

export const nameOf = ({ name, employeeCode }: CreditItem) => `${name} (${employeeCode})`;

const signed = (days: number) => (days > 0 ? `+${days}` : figureText(days));

function Who({ item, why }: { item: CreditItem; why?: string }) {
  return (
    <View>
      <Text selectable>{nameOf(item)}</Text>
      {why !== undefined && <Text variant="small">{why}</Text>}
      {item.effect && item.effect.code !== 'takes-days' && (
        <Text variant="small" colour={colour.danger}>
          {deskWords().say(item.effect)}
        </Text>
      )}
    </View>
  );
}

/** The people of an order, with their days and their balance before and after. */
export function PeopleTable({ listed, query, onQuery, why, action }: Props) {
  const { items, total, nextCursor } = listed;
  const [typed, setTyped] = useState('');
  const q = useSettled(typed);
  const isWhole = total === items.length && query.q === undefined;
  useEffect(() => {
    if (!isWhole && q !== (query.q ?? '')) onQuery({ q: q || undefined, cursor: undefined });
    // eslint-disable-next-line react-hooks/exhaustive-deps -- A search typed during another request is asked after it.
  }, [q, listed]);

  const rows = isWhole ? items.filter((item) => nameOf(item).toLowerCase().includes(q.toLowerCase())) : items;
  const columns: Column<CreditItem>[] = [
    [t('fields.name'), 6, (item) => <Who item={item} why={why?.(item)} />],
    [t('fields.days'), 1.2, ({ days }) => <Text variant="strong">{signed(days)}</Text>],
    [t('credit.before'), 1.2, ({ before }) => figureText(before)],
    [t('credit.after'), 1.2, ({ after }) => figureText(after)],
    ...(action ? [action] : []),
  ];
  const turnTo = (cursor?: string) => () => onQuery({ q: query.q, cursor });
  return (
    <>
      {(!isWhole || total > FITS_A_GLANCE) && (
        <Searchbar
          label={t('credit.find')}
          placeholder={t('credit.find')}
          value={typed}
          onChangeText={setTyped}
        />
      )}
      <PagedTable key={`${q}/${query.cursor}`} label={t('credit.people')} columns={columns} rows={rows} />
      {q !== '' && rows.length === 0 && <Text>{t('people.none')}</Text>}
      {total > items.length && <Text variant="small">{t('credit.longList', counted(total))}</Text>}
      <Wrap>
        {query.cursor !== undefined && (
          <Button look="outline" label={t('credit.firstPeople')} onPress={turnTo()} />
        )}
        {nextCursor !== null && (
          <Button look="outline" label={t('credit.morePeople')} onPress={turnTo(nextCursor)} />
        )}
      </Wrap>
    </>
  );
}
