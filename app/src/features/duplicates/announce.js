import { fullName } from '@lead-capture/core';
import { showToast } from '../../design-system';

export async function undoMerge(device, keptId, otherId) {
  const back = await device.people.unmerge(keptId, otherId);
  showToast(`Merge undone. ${fullName(back)} is back`);
}

/** Says what came of merging the records `ids`, where `record` is the one that the device gave. */
export async function announceMerge(device, record, ids) {
  const otherId = ids.find((id) => id !== record.id);
  const other = await device.people.get(otherId);
  if (other?.id !== record.id) {
    const isLinked = record.contact_id === otherId || other?.contact_id === record.id;
    showToast(isLinked ? 'Lead linked to the contact' : `${fullName(record)} saved, not merged`);
    return;
  }
  const onPress = () =>
    undoMerge(device, record.id, otherId).catch(({ message }) =>
      showToast(message, { type: 'error' }),
    );
  showToast(`Merged into ${fullName(record)}`, { action: { label: 'Undo', onPress } });
}
