// A follow-up that was cut off, by the session's end or the app's, comes back as it was typed.
import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { showToast } from '../../design-system';
import { useDevice } from '../../hooks/device';
import { newId } from '../../native/ids';
import * as ROUTE from '../../navigation/routeNames';

const announceFailure = ({ message }) => showToast(message, { type: 'error' });

/** Stores each change of `form`. Gives the follow-up's `id`, and `forget` for when the user leaves. */
export function useUnsavedFollowUp(form, label) {
  const device = useDevice();
  const route = useRoute();
  const { unsaved } = route.params;
  const [id] = useState(() => unsaved?.id ?? newId());

  useEffect(() => {
    if (unsaved) form.reset(unsaved.values, { keepDefaultValues: true });
  }, [form, unsaved]);

  useEffect(() => {
    const params = { ...route.params, unsaved: undefined };
    function keep({ values, isDirty }) {
      const typed = { id, label, params, values, created_at: new Date().toISOString() };
      const isWorthKeeping = isDirty && (values.outcome || values.next_date);
      device.unsavedFollowUp.set(isWorthKeeping ? typed : null).catch(announceFailure);
    }
    return form.subscribe({ formState: { values: true, isDirty: true }, callback: keep });
  }, [device, form, id, label, route.params]);

  return { id, forget: () => device.unsavedFollowUp.set(null).catch(announceFailure) };
}

export function useReopenFollowUp() {
  const device = useDevice();
  const navigation = useNavigation();
  useEffect(() => {
    device.unsavedFollowUp.get().then((unsaved) => {
      if (unsaved) navigation.navigate(ROUTE.LOG_FOLLOW_UP, { ...unsaved.params, unsaved });
    }, announceFailure);
  }, [device, navigation]);
}
