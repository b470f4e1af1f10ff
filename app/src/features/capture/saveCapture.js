import { rememberEvent } from './drafts';

/** Turns a new draft into a record. `choice` is the Duplicate sheet's answer, if it was asked. */
export async function saveCapture(device, draft, values, choice) {
  if (values.event_id) await rememberEvent(device, values.event_id);
  const capture = { ...values, source: draft.isScan ? 'scan' : 'manual' };
  const images = draft.isScan ? await device.drafts.images(draft.id) : {};
  return device.people.create(capture, { ...choice, ...images, id: draft.id });
}
