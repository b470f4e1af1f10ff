import { EmptyView, Text } from '../design-system';

export function Crash({ error, resetErrorBoundary }) {
  return (
    <EmptyView
      icon="alert-circle-outline"
      tone="danger"
      title="Something went wrong"
      message="Everything that you saved is still on this phone."
      action={{ label: 'Restart the app', onPress: () => resetErrorBoundary() }}
    >
      <Text selectable center variant="caption" color="muted">
        {String(error)}
      </Text>
    </EmptyView>
  );
}
