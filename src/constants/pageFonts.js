import { Caveat_400Regular } from '@expo-google-fonts/caveat/400Regular';
import { Caveat_500Medium } from '@expo-google-fonts/caveat/500Medium';
import { Caveat_700Bold } from '@expo-google-fonts/caveat/700Bold';
import { CourierPrime_400Regular } from '@expo-google-fonts/courier-prime/400Regular';
import { CourierPrime_400Regular_Italic } from '@expo-google-fonts/courier-prime/400Regular_Italic';
import { CourierPrime_700Bold } from '@expo-google-fonts/courier-prime/700Bold';
import { CourierPrime_700Bold_Italic } from '@expo-google-fonts/courier-prime/700Bold_Italic';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import { Inter_400Regular_Italic } from '@expo-google-fonts/inter/400Regular_Italic';
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium';
import { Inter_500Medium_Italic } from '@expo-google-fonts/inter/500Medium_Italic';
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold';
import { Inter_700Bold_Italic } from '@expo-google-fonts/inter/700Bold_Italic';
import { Lora_400Regular } from '@expo-google-fonts/lora/400Regular';
import { Lora_400Regular_Italic } from '@expo-google-fonts/lora/400Regular_Italic';
import { Lora_500Medium } from '@expo-google-fonts/lora/500Medium';
import { Lora_500Medium_Italic } from '@expo-google-fonts/lora/500Medium_Italic';
import { Lora_700Bold } from '@expo-google-fonts/lora/700Bold';
import { Lora_700Bold_Italic } from '@expo-google-fonts/lora/700Bold_Italic';
import { Montserrat_400Regular } from '@expo-google-fonts/montserrat/400Regular';
import { Montserrat_400Regular_Italic } from '@expo-google-fonts/montserrat/400Regular_Italic';
import { Montserrat_500Medium } from '@expo-google-fonts/montserrat/500Medium';
import { Montserrat_500Medium_Italic } from '@expo-google-fonts/montserrat/500Medium_Italic';
import { Montserrat_700Bold } from '@expo-google-fonts/montserrat/700Bold';
import { Montserrat_700Bold_Italic } from '@expo-google-fonts/montserrat/700Bold_Italic';

export const PAGE_FONT_ASSETS = {
  Caveat_400Regular,
  Caveat_500Medium,
  Caveat_700Bold,
  CourierPrime_400Regular,
  CourierPrime_400Regular_Italic,
  CourierPrime_700Bold,
  CourierPrime_700Bold_Italic,
  Inter_400Regular,
  Inter_400Regular_Italic,
  Inter_500Medium,
  Inter_500Medium_Italic,
  Inter_700Bold,
  Inter_700Bold_Italic,
  Lora_400Regular,
  Lora_400Regular_Italic,
  Lora_500Medium,
  Lora_500Medium_Italic,
  Lora_700Bold,
  Lora_700Bold_Italic,
  Montserrat_400Regular,
  Montserrat_400Regular_Italic,
  Montserrat_500Medium,
  Montserrat_500Medium_Italic,
  Montserrat_700Bold,
  Montserrat_700Bold_Italic,
};

const ALL_WEIGHTS = { regular: '400Regular', medium: '500Medium', bold: '700Bold' };

/** An asset's name is `family`, a value of `weights` and optionally `Italic`, joined by `_`. */
export const PAGE_FONTS = {
  inter: { label: 'Inter', family: 'Inter', weights: ALL_WEIGHTS, printFamily: 'sans-serif' },
  lora: { label: 'Lora', family: 'Lora', weights: ALL_WEIGHTS, printFamily: 'Georgia, serif' },
  courierPrime: {
    label: 'Courier',
    family: 'CourierPrime',
    weights: { regular: ALL_WEIGHTS.regular, bold: ALL_WEIGHTS.bold },
    printFamily: '"Courier Prime", Courier, monospace',
  },
  montserrat: {
    label: 'Montserrat',
    family: 'Montserrat',
    weights: ALL_WEIGHTS,
    printFamily: 'Avenir, sans-serif',
  },
  caveat: {
    label: 'Caveat',
    family: 'Caveat',
    // Caveat has no italic, and iOS does not synthesize one.
    italicFamily: 'Lora',
    weights: ALL_WEIGHTS,
    printFamily: '"Bradley Hand", cursive',
  },
};

export const DEFAULT_FONT_LOOK = {
  font: 'inter',
  size: 16,
  weight: 'regular',
  lineSpacing: 1.5,
  letterSpacing: 0,
  wordSpacing: 0,
};
