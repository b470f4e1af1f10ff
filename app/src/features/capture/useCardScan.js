import { useNavigation } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { useDevice } from '../../hooks/device';
import { useAction } from '../../hooks/useAction';
import { tapFeedback } from '../../native/haptics';
import { prepareScanning, scanPhoto } from '../../native/scan';
import { newDraft } from './drafts';
import { saveReading } from './scanDraft';

/**
 * Takes a photo with `camera` and reads it into a draft, whose id goes to `onRead`. With `retakeId`
 * it replaces that draft's card. `photo` is the image while it is being read.
 */
export function useCardScan(camera, { kind, eventId, retakeId }, onRead) {
  const device = useDevice();
  const navigation = useNavigation();
  const [photo, setPhoto] = useState(null);

  useEffect(() => {
    prepareScanning();
  }, []);

  async function read(taken) {
    const fresh = retakeId ? null : await newDraft(device, { kind, eventId });
    async function onImage(image) {
      if (fresh) await device.drafts.save({ ...fresh, isScan: true, isUnread: true, image });
      setPhoto(image);
    }
    const scan = await scanPhoto(taken, { onImage });

    // After Back, the draft may have been saved or discarded, or be in its form with the old card.
    const draft = await device.drafts.get(retakeId ?? fresh.id);
    if (!draft || (retakeId && !navigation.isFocused())) return;
    await saveReading(device, draft, scan);
    if (navigation.isFocused()) onRead(draft.id);
  }

  const { run, busy } = useAction(async () => {
    tapFeedback();
    try {
      await read(await camera.current.takePhoto());
    } catch (error) {
      setPhoto(null);
      throw error;
    }
  });

  return { take: run, busy, photo };
}
