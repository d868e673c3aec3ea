import { SECTIONS } from '@employee-records/core';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../components/Icon';
import { isAbout, useUnseen } from '../../store/service-book/unseen';
import { WideTile } from '../home/tiles';
import { useStack } from '../routes';
import { FLAG } from './ReportMistake';

/** On Home, while the book has something that the person has not seen. */
export function BookNews() {
  const { t } = useTranslation();
  const navigation = useStack();
  const unseen = useUnseen();
  const answers = unseen.filter(isAbout('answers')).length;
  const sections = SECTIONS.filter((section) => unseen.some(isAbout(section)));
  const [first] = sections;
  return (
    <>
      {first && (
        <WideTile
          mark={<Icon name="book" />}
          title={t('book.news.entries', { count: unseen.length - answers })}
          caption={sections.map((section) => t(`book.sections.${section}`)).join(', ')}
          onPress={() => navigation.navigate('Book', { screen: first })}
        />
      )}
      {answers > 0 && (
        <WideTile
          mark={<Icon name={FLAG} />}
          title={t('book.news.answers', { count: answers })}
          caption={t('book.news.readAnswer')}
          onPress={() => navigation.navigate('BookQueries')}
        />
      )}
    </>
  );
}
