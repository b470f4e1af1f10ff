// What users call the values that records store.
import { labelsOf } from '@lead-capture/core';

export const capitalised = (value) => value[0].toUpperCase() + value.slice(1);

/** Options for statuses or interests, which are also the names of their tones. */
export const tonedOptions = (values) =>
  values.map((value) => ({ value, label: capitalised(value), tone: value }));

export const memberOptions = (members) =>
  members.map(({ id, display_name }) => ({ value: id, label: display_name }));

export const eventOptions = (events) => events.map(({ id, name }) => ({ value: id, label: name }));

export const FIELD_LABELS = labelsOf('people');
