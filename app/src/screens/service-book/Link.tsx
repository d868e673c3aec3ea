import { StyleSheet } from 'react-native';
import { Button, type ButtonProps } from '../../components/Button';

/** A quiet button that lines up with the text around it. */
export const Link = ({ style, ...props }: Pick<ButtonProps, 'icon' | 'label' | 'onPress' | 'style'>) => (
  <Button {...props} look="link" style={[styles.link, style]} />
);

const styles = StyleSheet.create({
  link: { paddingHorizontal: 0, flexShrink: 1, justifyContent: 'flex-start' },
});
