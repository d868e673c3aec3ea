import { TO_DO_LISTS, type ToDoItem, type ToDoList } from '@employee-records/core/office';
import { View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Facts } from '../../components/Facts';
import { Notice } from '../../components/Notice';
import { NotYet } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import { dayText, figureText, leaveTypeText, rangeText } from '../../strings/format';
import { BookQueriesToDo } from '../book/BookQueriesToDo';
import { getToDo, getToDoList } from '../calls';
import { CreditsToDo } from '../credits/CreditsToDo';
import { Wrap } from '../parts/arrangement';
import { useLeaveTypeName } from '../parts/fields';
import { PersonRow } from '../parts/PersonRow';
import { Pages } from '../parts/Table';
import { type PageName, usePlace } from '../places';
import { useRead } from '../store';
import { counted, countText, t } from '../strings';

/** The pages that put a whole list right at once. Each row leads to the person, where the other fixes are. */
const FIXES: Partial<Record<ToDoList, PageName[]>> = {
  'no-balance': ['credit', 'upload'],
  'never-signed-in': ['slips'],
};

function remarkOn(item: ToDoItem, typeName: (code: string) => string): string | undefined {
  const { application, officer, deficits, leaveTypeCodes } = item;
  if (leaveTypeCodes) return leaveTypeCodes.map(typeName).join(', ');
  if (!application)
    return deficits
      ?.map(
        ({ leaveType, year, available }) => `${leaveTypeText(leaveType)} ${year}: ${figureText(available)}`,
      )
      .join(', ');
  return t('toDo.application', {
    dates: rangeText(application),
    officer: officer?.name ?? t('outsideOfficer'),
    date: dayText(application.createdAt),
  });
}

function ListCard({ list, items, total }: { list: ToDoList; items: ToDoItem[]; total: number }) {
  const { id, open } = usePlace();
  const typeName = useLeaveTypeName();
  return (
    <Card title={`${t(`toDo.${list}.title`)} (${countText(total)})`}>
      <Text variant="small">{t(`toDo.${list}.help`)}</Text>
      <View>
        {items.map((item, index) => (
          <PersonRow key={index} person={item.person} remark={remarkOn(item, typeName)} />
        ))}
      </View>
      <Wrap>
        {FIXES[list]?.map((page) => (
          <Button
            key={page}
            label={t('toDo.goTo', { page: t(`pages.${page}`) })}
            onPress={() => open(page)}
          />
        ))}
        {id !== list && total > items.length && (
          <Button look="outline" label={t('toDo.showAll')} onPress={() => open('to-do', list)} />
        )}
      </Wrap>
    </Card>
  );
}

function EveryList() {
  const source = useRead(getToDo());
  const lists = source.data;
  if (!lists) return <NotYet source={source} />;
  const stuck = TO_DO_LISTS.filter((list) => lists[list].total > 0);
  const clear = TO_DO_LISTS.filter((list) => lists[list].total === 0 && !lists[list].unchecked);
  const { unchecked = 0 } = lists.negative;
  return (
    <>
      {stuck.map((list) => (
        <ListCard key={list} list={list} {...lists[list]} />
      ))}
      {unchecked > 0 && <Notice tone="plain" text={t('toDo.unchecked', counted(unchecked))} />}
      {clear.length > 0 && (
        <Card title={t('toDo.clear')}>
          <Facts facts={clear.map((list) => [t(`toDo.${list}.title`), t('toDo.nobody')])} />
        </Card>
      )}
    </>
  );
}

export function ToDoPage() {
  const { id } = usePlace();
  const list = TO_DO_LISTS.find((name) => name === id);
  if (!list) {
    return (
      <>
        <CreditsToDo />
        <BookQueriesToDo />
        <EveryList />
      </>
    );
  }
  return (
    <Pages call={(page) => getToDoList({ list, ...page })} empty={t('toDo.none')}>
      {(items, total) => <ListCard list={list} items={items} total={total} />}
    </Pages>
  );
}
