import { PlusJakartaSans_400Regular } from '@expo-google-fonts/plus-jakarta-sans/400Regular';
import { PlusJakartaSans_500Medium } from '@expo-google-fonts/plus-jakarta-sans/500Medium';
import { PlusJakartaSans_600SemiBold } from '@expo-google-fonts/plus-jakarta-sans/600SemiBold';
import { SpaceGrotesk_700Bold } from '@expo-google-fonts/space-grotesk/700Bold';
import { Platform } from 'react-native';

const iconFont = require('@react-native-vector-icons/material-design-icons/fonts/MaterialDesignIcons.ttf');

export const fontFiles = {
  PlusJakartaSans_400Regular,
  PlusJakartaSans_500Medium,
  PlusJakartaSans_600SemiBold,
  SpaceGrotesk_700Bold,
  // At 1.3 MB it would hold up a browser's first screen. There the first icon loads it.
  ...(Platform.OS !== 'web' && { MaterialDesignIcons: iconFont }),
};

// Each weight is its own family, so styles never set fontWeight.
export const families = {
  regular: 'PlusJakartaSans_400Regular',
  medium: 'PlusJakartaSans_500Medium',
  strong: 'PlusJakartaSans_600SemiBold',
  display: 'SpaceGrotesk_700Bold',
};

/** How far text grows where it stays on screen, so that large text leaves room for the content. */
export const MOST_BAR_SCALE = 1.5;

const face = (fontFamily, fontSize, lineHeight) => ({ fontFamily, fontSize, lineHeight });

export const textVariants = {
  display: face(families.display, 30, 38),
  title: face(families.display, 24, 31),
  heading: face(families.strong, 20, 28),
  subheading: face(families.strong, 16, 24),
  body: face(families.regular, 14, 21),
  strong: face(families.strong, 14, 21),
  label: face(families.medium, 13, 18),
  caption: face(families.regular, 12, 17),
  tag: face(families.strong, 12, 17),
  overline: { ...face(families.strong, 12, 17), letterSpacing: 0.8, textTransform: 'uppercase' },
  input: { fontFamily: families.regular, fontSize: 16 },
};
