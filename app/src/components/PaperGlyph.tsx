import { Icon } from './Icon';

const GLYPHS = {
  'checkbox-marked': 'checked',
  'checkbox-blank-outline': 'unchecked',
  close: 'close',
} as const;

/** The bundler gives Paper this in place of an icon font of over a megabyte. */
export default function PaperGlyph({ name, color }: { name: keyof typeof GLYPHS; color: string }) {
  return <Icon name={GLYPHS[name]} colour={color} />;
}
