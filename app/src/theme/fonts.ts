import { Mukta_400Regular } from '@expo-google-fonts/mukta/400Regular';
import { Mukta_600SemiBold } from '@expo-google-fonts/mukta/600SemiBold';
import { font } from '.';

export const fontFiles = { [font.regular]: Mukta_400Regular, [font.semibold]: Mukta_600SemiBold };
