import { attempt, readPerson } from '@lead-capture/core';
import { FURTHER } from '@lead-capture/device';
import { useState } from 'react';
import { useController } from 'react-hook-form';
import { CellField } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { PERSON_LABELS } from '../../../utils/labels';
import { useInputProps } from '../inputs';

function isRefused(listName, text, country) {
  const options = { current: {}, country, names: [listName] };
  return attempt(() => readPerson({ [listName]: [text] }, options)).refusal?.fields[listName];
}

/** The numbers or addresses after the first, which is `name`. One left empty is dropped at Save. */
export function FurtherFields({ control, name, ...props }) {
  const listName = FURTHER[name];
  const { country } = useTeam().organisation;
  const inputProps = useInputProps();
  const { field, fieldState } = useController({ control, name: listName });
  const list = field.value;
  const [openedWith] = useState(list.length);
  // The list has one error. It goes to the entry that caused it, or else to the first.
  const faulty = fieldState.error
    ? Math.max(
        0,
        list.findIndex((text) => isRefused(listName, text, country)),
      )
    : -1;

  return list.map((text, index) => (
    <CellField
      key={index}
      ref={index === faulty ? field.ref : undefined}
      label={`${PERSON_LABELS[name]} ${index + 2}`}
      value={text}
      error={index === faulty ? fieldState.error.message : undefined}
      autoFocus={!text && index >= openedWith}
      onChangeText={(typed) => field.onChange(list.map((one, at) => (at === index ? typed : one)))}
      {...inputProps(name, text)}
      {...props}
    />
  ));
}
