import { FiraMono_400Regular } from '@expo-google-fonts/fira-mono/400Regular';
import { FiraSans_400Regular } from '@expo-google-fonts/fira-sans/400Regular';
import { FiraSans_600SemiBold } from '@expo-google-fonts/fira-sans/600SemiBold';
import Feather from '@expo/vector-icons/Feather';
import { useFonts } from 'expo-font';
import { font } from '@/lib/theme';

/** Whether loading the bundled fonts has ended, well or not. */
export function useFontsSettled(): boolean {
  const [isLoaded, error] = useFonts({
    [font.regular]: FiraSans_400Regular,
    [font.strong]: FiraSans_600SemiBold,
    [font.mono]: FiraMono_400Regular,
    ...Feather.font,
  });
  return isLoaded || error !== null;
}
