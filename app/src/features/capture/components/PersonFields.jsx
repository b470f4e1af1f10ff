import { useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';
import { Card, FormTextField, Row, Section } from '../../../design-system';
import { FIELD_LABELS } from '../../../utils/labels';

const WORDS = { autoCapitalize: 'words' };
const ADDRESS = { autoCapitalize: 'none' };

// In the order of the form, which the keyboard's Next key follows.
const INPUTS = {
  first_name: WORDS,
  last_name: WORDS,
  email: { ...ADDRESS, icon: 'email-outline', inputMode: 'email' },
  phone: { icon: 'phone-outline', inputMode: 'tel' },
  company: { ...WORDS, icon: 'domain' },
  job_title: { ...WORDS, icon: 'briefcase-outline' },
  website: { ...ADDRESS, icon: 'web', inputMode: 'url' },
};
const NAMES = Object.keys(INPUTS);

/** A scanned value stays highlighted until it has been edited or visited. */
export function PersonFields({ form, autoFocus }) {
  const unreviewed = useWatch({ control: form.control, name: 'review.unreviewed' });

  function markReviewed(name) {
    if (!unreviewed.includes(name)) return;
    form.setValue(
      'review.unreviewed',
      unreviewed.filter((other) => other !== name),
    );
  }

  function handleChange(name) {
    markReviewed(name);
    // "An e-mail address or a phone number" is shown at the e-mail, and a phone answers it too.
    if (name === 'phone' && form.getFieldState('email').invalid) form.trigger('email');
  }

  function field(name, style) {
    const next = NAMES[NAMES.indexOf(name) + 1];
    return (
      <FormTextField
        key={name}
        control={form.control}
        name={name}
        label={FIELD_LABELS[name]}
        highlighted={unreviewed.includes(name)}
        style={style}
        autoFocus={autoFocus && name === NAMES[0]}
        // The phone would offer its owner's details, and correct names into words.
        autoComplete="off"
        autoCorrect={false}
        enterKeyHint={next ? 'next' : 'done'}
        submitBehavior={next ? 'submit' : 'blurAndSubmit'}
        onSubmitEditing={() => next && form.setFocus(next)}
        onChangeText={() => handleChange(name)}
        onBlur={() => markReviewed(name)}
        {...INPUTS[name]}
      />
    );
  }

  return (
    <Section title="Person">
      <Card>
        <Row wrap gap="md" style={styles.names}>
          {NAMES.slice(0, 2).map((name) => field(name, styles.name))}
        </Row>
        {NAMES.slice(2).map((name) => field(name))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  names: { alignItems: 'flex-start' },
  name: { flexGrow: 1, flexBasis: 140 },
});
