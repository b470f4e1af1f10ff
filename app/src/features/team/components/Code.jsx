import { StyleSheet } from 'react-native';
import { space, Text } from '../../../design-system';

/** A code large enough to read out across a stand. */
export function Code({ children }) {
  return (
    <Text
      selectable
      center
      variant="title"
      color="brand"
      maxFontSizeMultiplier={1.3}
      style={styles.code}
    >
      {children}
    </Text>
  );
}

const styles = StyleSheet.create({ code: { letterSpacing: space.xs } });
