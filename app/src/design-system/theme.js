import { DarkTheme, DefaultTheme } from '@react-navigation/native';
import { createContext, useContext } from 'react';
import { configureFonts, MD3DarkTheme, MD3LightTheme } from 'react-native-paper';
import { palettes } from './tokens/colors';
import { families } from './tokens/typography';

function paperTheme(base, { colors, tones }) {
  return {
    ...base,
    fonts: configureFonts({ config: { fontFamily: families.regular, fontWeight: 'normal' } }),
    colors: {
      ...base.colors,
      primary: tones.brand.text,
      onPrimary: colors.card,
      primaryContainer: tones.brand.tint,
      onPrimaryContainer: tones.brand.text,
      background: colors.page,
      onBackground: colors.text,
      surface: colors.card,
      onSurface: colors.text,
      surfaceVariant: colors.sunken,
      onSurfaceVariant: colors.muted,
      outline: colors.outline,
      outlineVariant: colors.divider,
      error: tones.danger.text,
      backdrop: colors.backdrop,
    },
  };
}

function navigationTheme(base, { colors, tones }) {
  return {
    ...base,
    colors: {
      primary: tones.brand.text,
      background: colors.page,
      card: colors.card,
      text: colors.text,
      border: colors.divider,
      notification: colors.destructive,
    },
  };
}

function themeFrom(palette, paperBase, navigationBase) {
  return {
    ...palette,
    dark: paperBase.dark,
    paper: paperTheme(paperBase, palette),
    navigation: navigationTheme(navigationBase, palette),
  };
}

export const lightTheme = themeFrom(palettes.light, MD3LightTheme, DefaultTheme);
export const darkTheme = themeFrom(palettes.dark, MD3DarkTheme, DarkTheme);

export const DesignContext = createContext(lightTheme);

export const useDesign = () => useContext(DesignContext);

/** Resolves the name of a tone ('danger') or of a colour ('muted') to a text colour. */
export function useInk(name) {
  const { colors, tones } = useDesign();
  return tones[name]?.text ?? colors[name];
}
