import { Button, EmptyView } from '../../../design-system';

const PROBLEMS = {
  denied: {
    title: 'The camera is not allowed',
    message:
      'The camera reads a card so that you need not type it. Allow it in Settings, or enter the details by hand.',
    remedy: 'Open Settings',
  },
  unavailable: {
    title: 'No camera found',
    message: 'This device has no camera that can scan a card. Enter the details by hand.',
  },
  failed: {
    title: 'The camera stopped',
    message: 'Another app may be using it. Try again, or enter the details by hand.',
    remedy: 'Try again',
  },
};

export function NoCamera({ problem, onRemedy, onManual }) {
  const { remedy, ...words } = PROBLEMS[problem];
  return (
    <EmptyView
      icon="camera-off-outline"
      action={remedy && { label: remedy, onPress: onRemedy }}
      {...words}
    >
      <Button
        variant={remedy ? 'secondary' : 'primary'}
        icon="keyboard-outline"
        label="Manual entry"
        onPress={onManual}
      />
    </EmptyView>
  );
}
