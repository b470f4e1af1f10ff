import { needsCountryCode } from '@lead-capture/core';
import { FURTHER, isDoubtful, isOffered, markVisited } from '@lead-capture/device';
import { Fragment } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { CellField, FormCellField, space } from '../../../design-system';
import { useTeam } from '../../../hooks/device';
import { FIELD_LABELS } from '../../../utils/labels';
import { asDraft, changeForm } from '../useScan';
import { FieldChecks } from './FieldChecks';

const WORDS = { autoCapitalize: 'words' };
const ADDRESS = { autoCapitalize: 'none' };
// The phone would offer its owner's details, and correct names into words.
const AS_TYPED = { autoComplete: 'off', autoCorrect: false };

// In the order of the form, which the keyboard's Next key follows.
const INPUTS = {
  first_name: WORDS,
  last_name: WORDS,
  email: { ...ADDRESS, inputMode: 'email' },
  phone: { inputMode: 'tel' },
  company: WORDS,
  job_title: WORDS,
  website: { ...ADDRESS, inputMode: 'url' },
};
const NAMES = Object.keys(INPUTS);
// These share a row wherever each can be this wide.
const NARROWEST = { first_name: 130, last_name: 130, phone: 160 };

const NO_COUNTRY_CODE =
  'Add the country code, such as +1. Without it the number is dialled as typed.';

/** A scanned value stays highlighted until it has been edited or visited. */
export function PersonFields({ form, scan, autoFocus }) {
  const { control } = form;
  const draft = asDraft(useWatch({ control }));
  const { errors } = useFormState({ control });
  const { country } = useTeam().organisation;
  const { fontScale } = useWindowDimensions();
  const { values, review } = draft;

  const visit = (name) => changeForm(form, (held) => markVisited(held, name));
  const markOf = (name) => (review.unreviewed.includes(name) ? 'scanned' : undefined);
  const widthOf = (name) => ({
    flexGrow: 1,
    flexBasis: NARROWEST[name] ? NARROWEST[name] * fontScale : '100%',
  });
  const hintFor = (name, text) =>
    name === 'phone' && needsCountryCode(text, country) ? NO_COUNTRY_CODE : undefined;

  function handleChange(name) {
    visit(name);
    // "An e-mail address or a phone number" is shown at the e-mail, and a phone answers it too.
    if (name === 'phone' && errors.email) form.trigger('email');
  }

  function field(name) {
    const next = NAMES[NAMES.indexOf(name) + 1];
    const hasChecks = name in review.doubts || isOffered(draft, name);
    return (
      <FormCellField
        control={control}
        name={name}
        label={FIELD_LABELS[name]}
        mark={isDoubtful(draft, name) ? 'doubtful' : markOf(name)}
        hint={hasChecks ? undefined : hintFor(name, values[name])}
        style={hasChecks ? styles.wide : widthOf(name)}
        autoFocus={autoFocus && name === NAMES[0]}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => next && form.setFocus(next)}
        onChangeText={() => handleChange(name)}
        onFocus={() => (scan.typingIn.current = name)}
        onBlur={() => {
          if (scan.typingIn.current === name) scan.typingIn.current = null;
          visit(name);
        }}
        {...AS_TYPED}
        {...INPUTS[name]}
      >
        <FieldChecks form={form} draft={draft} pictures={scan.pictures} name={name} />
      </FormCellField>
    );
  }

  // One that is emptied is dropped at Save.
  function furtherFields(name) {
    const listName = FURTHER[name];
    const list = values[listName];
    function type(index, text) {
      const typed = list.map((other, at) => (at === index ? text : other));
      form.setValue(listName, typed, { shouldValidate: Boolean(errors[listName]) });
    }
    return list.map((text, index) => (
      <CellField
        key={index}
        label={`${FIELD_LABELS[name]} ${index + 2}`}
        value={text}
        mark={markOf(listName)}
        error={index === list.length - 1 ? errors[listName]?.message : undefined}
        hint={hintFor(name, text)}
        style={widthOf(name)}
        autoFocus={!text && index >= form.formState.defaultValues[listName].length}
        onChangeText={(typed) => type(index, typed)}
        onBlur={() => visit(listName)}
        {...AS_TYPED}
        {...INPUTS[name]}
      />
    ));
  }

  return (
    <View role="group" aria-label="Person" style={styles.grid}>
      {NAMES.map((name) => (
        <Fragment key={name}>
          {field(name)}
          {FURTHER[name] ? furtherFields(name) : null}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
  wide: { flexBasis: '100%' },
});
