import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';
import { hideBriefToast } from '../../design-system';
import * as cacheKey from '../../hooks/cacheKeys';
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
  const queryClient = useQueryClient();
  const navigation = useNavigation();

  useEffect(() => {
    prepareScanning();
  }, []);

  async function takeImage() {
    const photo = await camera.current.takePhoto();
    return photo.image ?? keepPhoto(photo);
  }

  return useAction(async () => {
    tapFeedback();
    // The last visitor's "saved" would lie over this one's notes.
    hideBriefToast();
    const [draft, image] = await Promise.all([
      errand ? { id: errand.draftId } : newDraft(device, { kind, eventId }),
      takeImage(),
    ]);
    const pictureId = await (errand
      ? device.drafts.addPicture(draft.id, errand.side, image)
      : device.drafts.save({ ...draft, isScan: true, isStacked: isStack, image }));
    if (isStack || !navigation.isFocused()) return;
    // The form shows the picture in its first frame, with no wait for the store.
    queryClient.setQueryData(cacheKey.draftImage(pictureId, false), image);
    onKept(draft.id);
  });
}
