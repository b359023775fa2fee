import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Poppins_600SemiBold } from '@expo-google-fonts/poppins/600SemiBold';
import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useFonts } from 'expo-font';

import { fontFamilies } from './tokens/typography';

/** Loads the bundled fonts. Also true after a failure, when text falls back to the system font. */
export function useAppFonts(): boolean {
  const [isLoaded, error] = useFonts({
    [fontFamilies.heading]: Poppins_600SemiBold,
    [fontFamilies.regular]: Inter_400Regular,
    [fontFamilies.italic]: Inter_400Regular_Italic,
    [fontFamilies.strong]: Inter_600SemiBold,
    ...MaterialCommunityIcons.font,
  });
  return isLoaded || error !== null;
}
