import { createContext, useContext } from 'react';
import { Text as PaperText } from 'react-native-paper';
import { useInk } from '../theme';
import { textVariants } from '../tokens/typography';

/** How far the text inside may grow, where room is short. */
export const MostTextScale = createContext(undefined);

export function Text({ variant = 'body', color = 'text', center, style, ...props }) {
  const ink = useInk(color);
  return (
    <PaperText
      maxFontSizeMultiplier={useContext(MostTextScale)}
      style={[textVariants[variant], { color: ink }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
