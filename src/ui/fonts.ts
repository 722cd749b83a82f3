import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { useFonts } from 'expo-font';

const FONTS = {
  Inter_400Regular,
  Inter_500Medium,
  Inter_600SemiBold,
  Inter_700Bold,
  // React Native cannot turn ligatures off, and they would draw `!=` in a password as one glyph.
  JetBrainsMono_500Medium: require('./fontFiles/JetBrainsMonoNoLigatures-Medium.ttf'),
};

/** Also true after a failed load, because the system font keeps the app usable. */
export function useAreFontsSettled(): boolean {
  const [areLoaded, error] = useFonts(FONTS);
  return areLoaded || error !== null;
}
