import { StyleSheet, View } from 'react-native';
import { Card, radius, space, Text, useDesign } from '../../../design-system';
import { formatInstant } from '../../../utils/format';

/** An unsent item with all that was typed for it, as one text that can be selected and copied. */
export function ItemCard({ item, reason, children }) {
  const { colors } = useDesign();
  return (
    <Card role="group" aria-label={`${item.label}: ${item.summary}`}>
      <View>
        <Text variant="strong">{item.label}</Text>
        <Text variant="caption" color="muted">
          {item.summary} · {formatInstant(item.created_at)}
        </Text>
      </View>
      {reason ? (
        <Text variant="label" color="danger">
          {reason}
        </Text>
      ) : null}
      {item.contents ? (
        <View style={[styles.contents, { backgroundColor: colors.sunken }]}>
          <Text selectable>{item.contents}</Text>
        </View>
      ) : null}
      {children}
    </Card>
  );
}

const styles = StyleSheet.create({ contents: { padding: space.md, borderRadius: radius.md } });
