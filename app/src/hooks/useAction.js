import { useRef, useState } from 'react';
import { showToast } from '../design-system';

/**
 * Wraps something that the user starts: a second tap while it runs does nothing, and a failure is
 * shown. With a react-hook-form `form`, a refusal's field problems appear beside their fields.
 * `onError` replaces the toast.
 */
export function useAction(action, { form, onError } = {}) {
  const isRunning = useRef(false);
  const [busy, setBusy] = useState(false);

  function show(error) {
    const fields = Object.keys(error.fields ?? {}).filter(
      (name) => form && name in form.getValues(),
    );
    fields.forEach((name, index) =>
      form.setError(name, { message: error.fields[name] }, { shouldFocus: index === 0 }),
    );
    if (fields.length > 0) return;
    if (onError) onError(error);
    else showToast(error.message, { type: 'error' });
  }

  async function run(...args) {
    if (isRunning.current) return;
    isRunning.current = true;
    setBusy(true);
    try {
      await action(...args);
    } catch (error) {
      show(error);
    } finally {
      isRunning.current = false;
      setBusy(false);
    }
  }

  return { run, busy };
}
