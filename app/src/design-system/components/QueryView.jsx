import { StyleSheet, View } from 'react-native';
import { useDesign } from '../theme';
import { radius, size, space } from '../tokens/metrics';
import { Button } from './Button';
import { Card } from './Card';
import { IconTile } from './Icon';
import { Row, Stack } from './Layout';
import { ScrollArea } from './ScrollArea';
import { Text } from './Text';

export function EmptyView({ icon = 'tray', tone, title, message, action, children }) {
  return (
    <ScrollArea contentContainerStyle={styles.empty}>
      <IconTile round icon={icon} tone={tone} size={72} />
      <Stack gap="xs" style={styles.words}>
        <Text role="heading" aria-level={2} variant="subheading" center>
          {title}
        </Text>
        {message ? (
          <Text color="muted" center>
            {message}
          </Text>
        ) : null}
      </Stack>
      {action || children ? (
        <Stack gap="sm" style={styles.actions}>
          {action ? <Button {...action} /> : null}
          {children}
        </Stack>
      ) : null}
    </ScrollArea>
  );
}

function Skeletons({ count, inset }) {
  const fill = { backgroundColor: useDesign().colors.sunken };
  return (
    <Stack accessible role="progressbar" aria-label="Loading" style={inset && styles.inset}>
      {Array.from({ length: count }, (_, index) => (
        <Card key={index}>
          <Row gap="md">
            <View style={[styles.circle, fill]} />
            <Stack gap="sm" style={styles.lines}>
              <View style={[styles.line, fill, { width: '60%' }]} />
              <View style={[styles.line, fill, { width: '85%' }]} />
            </Stack>
          </Row>
        </Card>
      ))}
    </Stack>
  );
}

const holdsNothing = (data) => data === null || data.length === 0;

/** Loading, error, empty or content. Data that is already there outlives a failed refresh. */
export function QueryView({ query, empty, skeletons = 4, inset, children }) {
  if (query.data !== undefined) {
    return empty && holdsNothing(query.data) ? <EmptyView {...empty} /> : children(query.data);
  }
  if (!query.isError) return <Skeletons count={skeletons} inset={inset} />;
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title="This didn’t load"
      message={query.error.message}
      action={{ label: 'Try again', variant: 'secondary', onPress: () => query.refetch() }}
    />
  );
}

const styles = StyleSheet.create({
  empty: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.lg,
    padding: space.xxl,
  },
  words: { width: '100%', maxWidth: size.content / 2 },
  actions: { minWidth: size.content / 4, maxWidth: '100%' },
  inset: { paddingHorizontal: space.lg },
  circle: { width: size.target, height: size.target, borderRadius: radius.full },
  lines: { flex: 1 },
  line: { height: space.md, borderRadius: radius.full },
});
