import { useFonts } from 'expo-font';
import { fontFiles } from './fonts';

/** True once text can be drawn: in Mukta, or in the phone's own font if that would not load. */
export function useAppFonts(): boolean {
  const [loaded, error] = useFonts(fontFiles);
  return loaded || error !== null;
}
