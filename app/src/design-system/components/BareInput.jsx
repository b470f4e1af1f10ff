import { StyleSheet, TextInput } from 'react-native';
import { useDesign } from '../theme';
import { size, space } from '../tokens/metrics';
import { textVariants } from '../tokens/typography';

/** A themed text input with no frame: the FieldBox around it draws the outline and the focus. */
export function BareInput({ value, style, ...props }) {
  const { colors, dark } = useDesign();
  return (
    <TextInput
      value={value ?? ''}
      placeholderTextColor={colors.placeholder}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, props.multiline && styles.multiline, { color: colors.text }, style]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  input: {
    ...textVariants.input,
    flex: 1,
    minWidth: 0,
    minHeight: size.control - 2,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multiline: { minHeight: size.control * 2, paddingVertical: space.md, textAlignVertical: 'top' },
});
