import { FURTHER, isDoubtful, isOffered, markVisited } from '@lead-capture/device';
import { useFormState, useWatch } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { FormCellField } from '../../../design-system';
import { PERSON_LABELS } from '../../../utils/labels';
import { INPUT_NAMES, INPUT_ROWS, useInputProps } from '../inputs';
import { asDraft, changeForm } from '../useScan';
import { CELL_GAP, CheckedRow } from './CheckedRow';
import { FurtherFields } from './FurtherFields';
import { PhotoOffer } from './PhotoOffer';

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

  function field(name, props) {
    const next = INPUT_NAMES[INPUT_NAMES.indexOf(name) + 1];
    const offer = isOffered(draft, name) && review.offers[name].value;
    return (
      <FormCellField
        key={name}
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
        {...(offer && { hint: undefined, style: styles.wide })}
        {...props}
      >
        {offer ? <PhotoOffer form={form} name={name} value={offer} /> : null}
      </FormCellField>
    );
  }

  function row(names) {
    const [first] = names;
    // A doubt's reason takes the place of a hint.
    const quiet = names.some((name) => name in review.doubts) && { hint: undefined };
    return (
      <CheckedRow key={first} pictures={scan.pictures} {...{ form, draft, names }}>
        {names.map((name) => field(name, quiet))}
        {FURTHER[first] ? (
          <FurtherFields
            control={control}
            name={first}
            mark={markOf(FURTHER[first])}
            onBlur={() => visit(FURTHER[first])}
            {...quiet}
          />
        ) : null}
      </CheckedRow>
    );
  }

  return (
    <View role="group" aria-label="Person" style={styles.rows}>
      {INPUT_ROWS.map(row)}
    </View>
  );
}

const styles = StyleSheet.create({ rows: { gap: CELL_GAP }, wide: { flexBasis: '100%' } });
