import { Text as PaperText } from 'react-native-paper';
import { useInk } from '../theme';
import { textVariants } from '../tokens/typography';

export function Text({ variant = 'body', color = 'text', center, style, ...props }) {
  const ink = useInk(color);
  return (
    <PaperText
      style={[textVariants[variant], { color: ink }, center && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
