import { fieldsToCheck } from '@lead-capture/device';
import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { showToast } from '../../design-system';
import { asDraft } from './useScan';

// Save appears where the shutter or the last card's Save was, so half a double tap would land on it.
const DOUBLE_TAP_MS = 400;

const needsCheck = (values) => fieldsToCheck(asDraft(values)).length > 0;

/** Holds a Save that is tapped before the card is read. It goes ahead unless the reading has doubts. */
export function useSaveWhenRead(save, form, isReading) {
  const [held, setHeld] = useState(null);
  const [isEarly, setEarly] = useState(true);
  const isDoubtful = useWatch({ control: form.control, compute: needsCheck });

  useEffect(() => {
    const timer = setTimeout(() => setEarly(false), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, []);

  useEffect(() => {
    if (!held || isReading) return;
    setHeld(null);
    if (!needsCheck(form.getValues())) save(held.onSaved);
    else showToast('Not saved yet. Check what is marked first.', { type: 'info' });
  }, [held, isReading, form, save]);

  return {
    save: (onSaved) => (isReading ? setHeld({ onSaved }) : save(onSaved)),
    isHeld: Boolean(held),
    isTooEarly: isEarly && (isReading || isDoubtful),
  };
}
