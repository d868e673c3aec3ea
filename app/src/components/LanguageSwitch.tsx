import { useTranslation } from 'react-i18next';
import { type Language, LANGUAGE_NAMES, LANGUAGES, useLanguage } from '../strings/language';
import { ChoiceRow } from './Choices';

const options = LANGUAGES.map((language) => ({ value: language, label: LANGUAGE_NAMES[language], language }));

export function LanguageSwitch({ onChange }: { onChange(language: Language): void }) {
  const { t } = useTranslation();
  return (
    <ChoiceRow
      look="segments"
      label={t('common.language')}
      options={options}
      value={useLanguage()}
      onChange={onChange}
    />
  );
}
