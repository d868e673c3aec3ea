import { type Section, SECTIONS } from '@employee-records/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Dialog } from '../../components/Dialog';
import { PrintButton, PRINTER } from '../../components/PrintButton';
import { Text } from '../../components/Text';
import { useMe } from '../../store/session/profile';
import { bookPaper } from './bookPaper';
import { Link } from './Link';
import { useShownBook } from './sections';

export function PrintBook({ section }: { section: Section }) {
  const { t } = useTranslation();
  const [open, setOpen] = useState(false);
  const employee = useMe().data?.employee;
  const { data: book, checkedAt } = useShownBook();
  if (!employee || !book || !checkedAt) return null;

  const paperOf = (sections: readonly Section[]) => () =>
    bookPaper({ employee, book: book.sections, sections, checkedAt });
  return (
    <>
      <Link icon={PRINTER} label={t('book.print')} onPress={() => setOpen(true)} />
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
