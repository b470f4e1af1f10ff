import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useDevice } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { tapFeedback } from '../../native/haptics';
import { keepPhoto, prepareScanning } from '../../native/scan';
import { newDraft } from './drafts';

/**
 * Takes a photo with `camera` and stores it, where it is read in the background. It becomes a new
 * draft, or another picture of the `errand`'s, and `onKept` gets that draft's id. Once the
 * shutter is free again, the photo outlasts a kill.
 */
export function useShutter(camera, { kind, eventId, errand, isStack }, onKept) {
  const device = useDevice();
  const navigation = useNavigation();

  useEffect(() => {
    prepareScanning();
  }, []);

  async function keepAsDraft(photo) {
    const [image, draft] = await Promise.all([
      keepPhoto(photo),
      newDraft(device, { kind, eventId }),
    ]);
    await device.drafts.save({ ...draft, isScan: true, isStacked: isStack, image });
    return draft.id;
  }

  async function keepForErrand(photo) {
    await device.drafts.addPicture(errand.draftId, errand.side, await keepPhoto(photo));
    return errand.draftId;
  }

  return useAction(async () => {
    tapFeedback();
    const photo = await camera.current.takePhoto();
    const draftId = await (errand ? keepForErrand(photo) : keepAsDraft(photo));
    if (!isStack && navigation.isFocused()) onKept(draftId);
  });
}
