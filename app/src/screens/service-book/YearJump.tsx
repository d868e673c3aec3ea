import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { cardShadow, space } from '../../theme';

interface Props {
  years: readonly string[];
  chosen: string | undefined;
  onChoose(year: string): void;
}

/** Every year of a career fits on one sheet, so any of them is two taps away. */
export function YearJump({ years, chosen, onChoose }: Props) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button
        style={styles.floating}
        icon="calendar"
        label={t('book.goToYear')}
        onPress={() => setOpen(true)}
      />
      {open && (
        <Dialog
          title={t('book.goToYear')}
          dismiss={{ label: t('common.close'), onPress: () => setOpen(false) }}
        >
          <View style={styles.grid}>
            {years.map((year) => (
              <Button
                key={year}
                look={year === chosen ? 'primary' : 'outline'}
                label={year}
                style={styles.year}
                onPress={() => {
                  setOpen(false);
                  onChoose(year);
                }}
              />
            ))}
          </View>
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  floating: { position: 'absolute', right: space.page, bottom: space.page, boxShadow: cardShadow },
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.tight },
  year: { flexGrow: 1, minWidth: '22%', maxWidth: '49%', paddingHorizontal: space.tight },
});
