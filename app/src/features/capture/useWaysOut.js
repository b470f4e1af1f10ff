import { useNavigation } from '@react-navigation/native';
import * as ROUTE from '../../navigation/routeNames';
import { sendForPicture, showCamera } from './cameraRoutes';
import { showRecord } from './routes';

/** Where a form leads. `queue` holds the stack's cards that open after this one. */
export function useWaysOut(draft, form, queue) {
  const navigation = useNavigation();
  const setting = () => ({ kind: form.getValues('kind'), eventId: form.getValues('event_id') });

  function moveOn() {
    const [next, ...rest] = queue ?? [];
    if (next) navigation.replace(ROUTE.RECORD_FORM, { ...next, queue: rest });
    else navigation.goBack();
  }

  return {
    moveOn,
    toRecord: (record) => showRecord(navigation, record, Boolean(draft.before)),
    toCamera: () => showCamera(navigation, { ...setting(), isStack: false }),
    forPicture: (side, isRetake) =>
      sendForPicture(navigation, { ...setting(), draftId: draft.id, side, isRetake }),
  };
}
