import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { Merriweather_700Bold } from '@expo-google-fonts/merriweather/700Bold';
import { Roboto_400Regular } from '@expo-google-fonts/roboto/400Regular';
import { Roboto_500Medium } from '@expo-google-fonts/roboto/500Medium';
import { Roboto_700Bold } from '@expo-google-fonts/roboto/700Bold';
import { Asset } from 'expo-asset';

const FONTS = [
  { family: 'Merriweather', weight: '700', asset: Merriweather_700Bold },
  { family: 'Roboto', weight: '400', asset: Roboto_400Regular },
  { family: 'Roboto', weight: '500', asset: Roboto_500Medium },
  { family: 'Roboto', weight: '700', asset: Roboto_700Bold },
];

/** Loads the fonts that a phone build embeds. */
export async function loadFonts(): Promise<void> {
  const textFontLoads = FONTS.map(async ({ family, weight, asset }) => {
    const fontFace = new FontFace(family, `url("${Asset.fromModule(asset).uri}")`, { weight });
    document.fonts.add(await fontFace.load());
  });
  await Promise.all([...textFontLoads, MaterialCommunityIcons.loadFont()]);
}
