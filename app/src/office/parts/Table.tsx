import type { Page } from '@employee-records/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import type { Call } from '../../services/http';
import { colour, radius, space } from '../../theme';
import { useRead } from '../store';
import { t } from '../strings';
import { useWide, Wrap } from './arrangement';

/** A heading, a share of the width, and what a row shows under it. */
export type Column<Row> = [heading: string, share: number, cell: (row: Row) => ReactNode];

const asText = (content: ReactNode) =>
  typeof content === 'object' ? (
    content
  ) : (
    <Text selectable style={layout.shrink}>
      {content}
    </Text>
  );

/** In a narrow window each row becomes a block of label and value lines. */
export function Table<Row>({ label, columns, rows }: { label: string; columns: Column<Row>[]; rows: Row[] }) {
  if (!useWide()) {
    return (
      <View role="list" aria-label={label}>
        {rows.map((row, index) => (
          <View key={index} role="listitem" style={styles.ruled}>
            {columns.map(([heading, , cell]) => {
              const content = cell(row);
              return (
                Boolean(content) && (
                  <View key={heading} style={layout.spread}>
                    <Text variant="small">{heading}</Text>
                    <View style={layout.shrink}>{asText(content)}</View>
                  </View>
                )
              );
            })}
          </View>
        ))}
      </View>
    );
  }
  return (
    <View role="table" aria-label={label}>
      <View role="row" style={[styles.row, styles.head]}>
        {columns.map(([heading, flex]) => (
          <Text key={heading} role="columnheader" variant="smallStrong" style={{ flex }}>
            {heading}
          </Text>
        ))}
      </View>
      {rows.map((row, index) => (
        <View key={index} role="row" style={[styles.row, index > 0 && styles.ruled]}>
          {columns.map(([heading, flex, cell]) => (
            <View key={heading} role="cell" style={[layout.row, { flex }]}>
              <View style={layout.shrink}>{asText(cell(row))}</View>
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}

interface PagesProps<Item> {
  call(page: { cursor?: string; limit: number }): Call<Page<Item>>;
  empty: string;
  children(items: Item[], total: number): ReactNode;
}

const PAGE_SIZE = 30;

function PagesOfOneList<Item>({ call, empty, children }: PagesProps<Item>) {
  const [cursors, setCursors] = useState<string[]>([]);
  const source = useRead(call({ cursor: cursors.at(-1), limit: PAGE_SIZE }));
  if (!source.data) return <NotYet source={source} />;
  const { items, total, nextCursor } = source.data;
  if (total === 0) return <Placeholder title={empty} />;
  const before = cursors.length * PAGE_SIZE;
  return (
    <>
      {children(items, total)}
      <View style={layout.spread}>
        <Text role="status" variant="small">
          {t('paging.shown', { first: before + 1, last: before + items.length, total })}
        </Text>
        <View style={layout.shrink}>
          <Wrap>
            {before > 0 && (
              <Button
                look="outline"
                label={t('paging.previous')}
                onPress={() => setCursors(cursors.slice(0, -1))}
              />
            )}
            {nextCursor !== null && (
              <Button
                look="outline"
                label={t('paging.next')}
                onPress={() => setCursors([...cursors, nextCursor])}
              />
            )}
          </Wrap>
        </View>
      </View>
    </>
  );
}

/** A list from the server, a page at a time. Another search or filter starts from its first page. */
export const Pages = <Item,>(props: PagesProps<Item>) => (
  <PagesOfOneList key={JSON.stringify(props.call({ limit: PAGE_SIZE }))} {...props} />
);

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.gap, padding: space.tight },
  head: { backgroundColor: colour.tint, borderRadius: radius.control / 2 },
  ruled: { paddingVertical: space.tight, borderTopWidth: 1, borderTopColor: colour.divider },
});
