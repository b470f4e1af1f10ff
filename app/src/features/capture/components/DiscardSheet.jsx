import { ConfirmSheet } from '../../../design-system';

export function DiscardSheet({ isEdit, ...sheet }) {
  return (
    <ConfirmSheet
      danger
      title={isEdit ? 'Discard your changes?' : 'Discard this draft?'}
      message={
        isEdit
          ? 'What you changed will be lost.'
          : 'It is only on this phone. What was scanned or typed will be lost.'
      }
      confirmLabel="Discard"
      cancelLabel="Keep"
      {...sheet}
    />
  );
}
