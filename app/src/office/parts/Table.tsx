import type { Page } from '@employee-records/core';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { layout } from '../../components/layout';
import { NotYet, Placeholder } from '../../components/Placeholder';
import { Text } from '../../components/Text';
import type { Call } from '../../services/http';
import { colour, space } from '../../theme';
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

interface TableProps<Row> {
  label: string;
  columns: Column<Row>[];
  rows: Row[];
}

/** In a narrow window each row becomes a block of label and value lines. */
export function Table<Row>({ label, columns, rows }: TableProps<Row>) {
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
  const shares = columns.reduce((sum, [, share]) => sum + share, 0);
  return (
    <table aria-label={label} style={{ width: '100%', tableLayout: 'fixed', borderCollapse: 'collapse' }}>
      <thead style={{ background: colour.tint }}>
        <tr>
          {columns.map(([heading, share]) => (
            <th key={heading} scope="col" style={{ ...CELL, width: `${(100 * share) / shares}%` }}>
              <Text variant="smallStrong">{heading}</Text>
            </th>
          ))}
        </tr>
      </thead>
      <tbody>
        {rows.map((row, index) => (
          <tr key={index} style={index > 0 ? { borderTop: `1px solid ${colour.divider}` } : undefined}>
            {columns.map(([heading, , cell]) => (
              <td key={heading} style={CELL}>
                <View style={layout.row}>
                  <View style={layout.shrink}>{asText(cell(row))}</View>
                </View>
              </td>
            ))}
          </tr>
        ))}
      </tbody>
    </table>
  );
}

interface PagingProps {
  shown: { first: number; last: number; total: number };
  onPrevious(): void;
  onNext(): void;
}

function Paging({ shown, onPrevious, onNext }: PagingProps) {
  return (
    <View style={layout.spread}>
      <Text role="status" variant="small">
        {t('paging.shown', shown)}
      </Text>
      <View style={layout.shrink}>
        <Wrap>
          {shown.first > 1 && <Button look="outline" label={t('paging.previous')} onPress={onPrevious} />}
          {shown.last < shown.total && <Button look="outline" label={t('paging.next')} onPress={onNext} />}
        </Wrap>
      </View>
    </View>
  );
}

const PAGE_SIZE = 30;

/** A table of rows that are all at hand, a page at a time. */
export function PagedTable<Row>({ rows, ...table }: TableProps<Row>) {
  const [asked, setStart] = useState(0);
  const start = asked < rows.length ? asked : 0;
  const page = rows.slice(start, start + PAGE_SIZE);
  return (
    <>
      <Table {...table} rows={page} />
      {rows.length > PAGE_SIZE && (
        <Paging
          shown={{ first: start + 1, last: start + page.length, total: rows.length }}
          onPrevious={() => setStart(start - PAGE_SIZE)}
          onNext={() => setStart(start + PAGE_SIZE)}
        />
      )}
    </>
  );
}

interface PagesProps<Item> {
  call(page: { cursor?: string; limit: number }): Call<Page<Item>>;
  empty: string;
  children(items: Item[], total: number): ReactNode;
}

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
      <Paging
        shown={{ first: before + 1, last: before + items.length, total }}
        onPrevious={() => setCursors(cursors.slice(0, -1))}
        onNext={() => nextCursor !== null && setCursors([...cursors, nextCursor])}
      />
    </>
  );
}

/** A list from the server, a page at a time. Another search or filter starts from its first page. */
export const Pages = <Item,>(props: PagesProps<Item>) => (
  <PagesOfOneList key={JSON.stringify(props.call({ limit: PAGE_SIZE }))} {...props} />
);

const CELL = { padding: space.tight, textAlign: 'start' } as const;

const styles = StyleSheet.create({
  ruled: { paddingVertical: space.tight, borderTopWidth: 1, borderTopColor: colour.divider },
});
