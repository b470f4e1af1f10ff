import { QuestionSheet, showToast } from '../../../design-system';
import { useAction } from '../../../hooks/useAction';
import { deleteAccount } from '../account';

export function DeleteAccountSheet({ consequence, ...sheet }) {
  const { run, busy } = useAction(async () => {
    await deleteAccount();
    showToast('Your account was deleted');
  });
  const message = [consequence, 'Your data on this phone is erased. This cannot be undone.'];
  return (
    <QuestionSheet
      danger
      title="Delete your account?"
      message={message.filter(Boolean).join(' ')}
      confirmLabel="Delete account"
      busy={busy}
      onConfirm={run}
      {...sheet}
    />
  );
}
