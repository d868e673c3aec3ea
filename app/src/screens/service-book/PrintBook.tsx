import { type Section, SECTIONS } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Dialog } from '../../components/Dialog';
import { PrintButton, PRINTER } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { useMe } from '../../store/session/profile';
import { bookPaper } from './bookPaper';
import { useSections } from './sections';

export function PrintBook({ section }: { section: Section }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const employee = useMe().data?.employee;
  const { data: book, checkedAt } = useSections();
  if (!employee || !book || !checkedAt) return null;

  const paperOf = (sections: readonly Section[]) => () => bookPaper({ employee, book, sections, checkedAt });
  return (
    <>
      <Button
        look="link"
        icon={PRINTER}
        label={t('book.print')}
        onPress={() => setOpen(true)}
        style={styles.link}
      />
      {open && (
        <Dialog title={t('book.print')} dismiss={{ label: t('common.close'), onPress: () => setOpen(false) }}>
          <Text>{t('book.printHelp')}</Text>
          <PrintButton look="primary" label={t('book.printWhole')} paper={paperOf(SECTIONS)} />
          <PrintButton
            label={t('book.printSection', { section: t(`book.sections.${section}`) })}
            paper={paperOf([section])}
          />
        </Dialog>
      )}
    </>
  );
}

const styles = StyleSheet.create({ link: { paddingHorizontal: 0, flexShrink: 1 } });
