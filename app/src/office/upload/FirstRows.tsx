import { IGNORE, sheetId, type ShownSheet } from '@employee-records/core/office';
import { Text } from '../../components/Text';
import { colour, space } from '../../theme';
import { deskWords } from '../parts/Preview';
import { t } from '../strings';
import { Choice } from './Choice';

interface Props {
  sheet: ShownSheet;
  /** What each column is, or null where that has to be said. */
  readings: (string | null)[];
  disabled: boolean;
  onChoose(place: number, readAs: string): void;
}

/** The sheet as a spreadsheet shows it, with a list under each heading. */
export function FirstRows({ sheet, readings, disabled, onChoose }: Props) {
  const label = t('upload.firstRows', { name: sheetId(sheet) });
  const options = sheet.choices.map((value) => ({ value, label: deskWords().field(value) }));
  const columns = sheet.columns.flatMap((column, place) =>
    column.heading || column.cells.some(Boolean) || sheet.headerRow === 0
      ? [{ ...column, place, heading: column.heading || t('upload.columnAt', { place: place + 1 }) }]
      : [],
  );
  return (
    <div role="group" aria-label={label} tabIndex={0} style={{ overflowX: 'auto' }}>
      <table style={{ borderCollapse: 'collapse' }}>
        <thead style={{ background: colour.tint }}>
          <tr>
            {columns.map(({ heading, place }) => (
              <th key={place} scope="col" style={{ ...CELL, verticalAlign: 'bottom' }}>
                <Text variant="smallStrong">{heading}</Text>
                {options.length > 0 && (
                  <Choice
                    label={t('upload.readAs', { heading })}
                    value={readings[place] ?? null}
                    options={options}
                    disabled={disabled}
                    onChange={(readAs) => onChoose(place, readAs)}
                  />
                )}
              </th>
            ))}
          </tr>
        </thead>
        <tbody>
          {sheet.columns[0]?.cells.map((_, row) => (
            <tr key={row} style={{ borderTop: `1px solid ${colour.divider}` }}>
              {columns.map(({ cells, place }) => (
                <td key={place} style={CELL}>
                  <Text variant="small" colour={readings[place] === IGNORE ? colour.muted : colour.primary}>
                    {cells[row]}
                  </Text>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}

const CELL = { minWidth: 160, maxWidth: 260, padding: `4px ${space.tight}px`, textAlign: 'start' } as const;
