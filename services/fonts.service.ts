import Ionicons from '@expo/vector-icons/Ionicons'
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular'
import { Inter_500Medium } from '@expo-google-fonts/inter/500Medium'
import { Inter_600SemiBold } from '@expo-google-fonts/inter/600SemiBold'
import { Inter_700Bold } from '@expo-google-fonts/inter/700Bold'
import { NotoSansSC_400Regular } from '@expo-google-fonts/noto-sans-sc/400Regular'
import { loadAsync } from 'expo-font'

import { FONT_FAMILIES } from '@/constants/design-tokens'

export function loadFonts(): Promise<void> {
  return loadAsync({
    ...Ionicons.font,
    [FONT_FAMILIES.regular]: Inter_400Regular,
    [FONT_FAMILIES.medium]: Inter_500Medium,
    [FONT_FAMILIES.semibold]: Inter_600SemiBold,
    [FONT_FAMILIES.bold]: Inter_700Bold,
    [FONT_FAMILIES.hanzi]: NotoSansSC_400Regular,
  })
}
