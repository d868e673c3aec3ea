import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Searchbar as PaperSearchbar } from 'react-native-paper';
import { colour, radius, TARGET, typeScale } from '../theme';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface Props {
  label: string;
  /** Shown while the box is empty, where the label would be too long. */
  placeholder?: string;
  value: string;
  onChangeText(text: string): void;
  autoFocus?: boolean;
}

const magnifier = () => <Icon name="search" />;

export function Searchbar({ label, placeholder = label, ...input }: Props) {
  const { t } = useTranslation();
  // Paper's own clear button is too small for a thumb, and takes the focus even while invisible.
  const clearButton = () =>
    input.value !== '' && (
      <IconButton icon="close" size={20} label={t('common.clear')} onPress={() => input.onChangeText('')} />
    );
  return (
    <PaperSearchbar
      {...input}
      role="searchbox"
      aria-label={label}
      placeholder={placeholder}
      placeholderTextColor={colour.muted}
      autoCapitalize="none"
      autoCorrect={false}
      icon={magnifier}
      searchAccessibilityLabel={t('common.search')}
      right={clearButton}
      style={styles.bar}
      inputStyle={styles.input}
    />
  );
}

const styles = StyleSheet.create({
  bar: {
    borderWidth: 1,
    borderColor: colour.outline,
    borderRadius: radius.control,
    backgroundColor: colour.card,
  },
  input: { ...typeScale.body, color: colour.primary, minHeight: TARGET },
});
