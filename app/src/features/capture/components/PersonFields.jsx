import { FURTHER, isDoubtful, isOffered, markVisited } from '@lead-capture/device';
import { Fragment } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormCellField, space } from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { INPUT_NAMES, useInputProps } from '../inputs';
import { asDraft, changeForm } from '../useScan';
import { FieldChecks } from './FieldChecks';
import { FurtherFields } from './FurtherFields';

/** A scanned value stays highlighted until it has been edited or visited. */
export function PersonFields({ form, scan, autoFocus }) {
  const { control } = form;
  const draft = asDraft(useWatch({ control }));
  const { errors } = useFormState({ control });
  const inputProps = useInputProps();
  const { values, review } = draft;

  const visit = (name) => changeForm(form, (held) => markVisited(held, name));
  const markOf = (name) => (review.unreviewed.includes(name) ? 'scanned' : undefined);

  function noteTyping(name) {
    visit(name);
    // "An e-mail address or a phone number" is shown at the e-mail, and a phone answers it too.
    if (name === 'phone' && errors.email) form.trigger('email');
  }

  function field(name) {
    const next = INPUT_NAMES[INPUT_NAMES.indexOf(name) + 1];
    const hasChecks = name in review.doubts || isOffered(draft, name);
    return (
      <FormCellField
        control={control}
        name={name}
        label={PERSON_LABELS[name]}
        mark={isDoubtful(draft, name) ? 'doubtful' : markOf(name)}
        autoFocus={autoFocus && name === INPUT_NAMES[0]}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => next && form.setFocus(next)}
        onChangeText={() => noteTyping(name)}
        onFocus={() => (scan.typingIn.current = name)}
        onBlur={() => {
          if (scan.typingIn.current === name) scan.typingIn.current = null;
          visit(name);
        }}
        {...inputProps(name, values[name])}
        {...(hasChecks && { hint: undefined, style: styles.wide })}
      >
        <FieldChecks form={form} draft={draft} pictures={scan.pictures} name={name} />
      </FormCellField>
    );
  }

  return (
    <View role="group" aria-label="Person" style={styles.grid}>
      {INPUT_NAMES.map((name) => (
        <Fragment key={name}>
          {field(name)}
          {FURTHER[name] ? (
            <FurtherFields
              control={control}
              name={name}
              mark={markOf(FURTHER[name])}
              onBlur={() => visit(FURTHER[name])}
            />
          ) : null}
        </Fragment>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.xs + space.xxs },
  wide: { flexBasis: '100%' },
});
