import { StyleSheet } from 'react-native';
import { Avatar as PaperAvatar } from 'react-native-paper';
import { colour, typeScale } from '../theme';

function initialsOf(name: string): string {
  const letters = name
    .trim()
    .split(/\s+/)
    .map(([letter = '']) => letter.toUpperCase());
  return letters.length > 1 ? `${letters[0]}${letters.at(-1)}` : letters.join('');
}

/** Decoration only: it goes beside the name. */
export function Avatar({ name }: { name: string }) {
  return (
    <PaperAvatar.Text
      aria-hidden
      size={40}
      label={initialsOf(name)}
      maxFontSizeMultiplier={1}
      style={styles.disc}
      labelStyle={typeScale.smallStrong}
    />
  );
}

const styles = StyleSheet.create({ disc: { backgroundColor: colour.tint } });
