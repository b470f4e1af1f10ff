import { useId, useState } from 'react';
import { useFocus } from '../useFocus';
import { BareInput } from './BareInput';
import { GlyphButton } from './Button';
import { Field, FieldBox, FieldIcon } from './Field';

export function InputField({ label, icon, error, hint, password, trailing, style, ...input }) {
  const id = useId();
  const [focused, focusListeners] = useFocus(input);
  const [revealed, setRevealed] = useState(false);
  const passwordProps = { secureTextEntry: !revealed, autoCapitalize: 'none', autoCorrect: false };

  return (
    <Field {...{ id, label, error, hint, focused, style }}>
      <FieldBox error={error} focused={focused}>
        {input.multiline ? null : <FieldIcon name={icon} />}
        <BareInput
          aria-label={label}
          aria-invalid={Boolean(error)}
          aria-describedby={error || hint ? `${id}-note` : undefined}
          accessibilityHint={error || hint}
          {...(password && passwordProps)}
          {...input}
          {...focusListeners}
        />
        {password ? (
          <GlyphButton
            variant="plain"
            icon={revealed ? 'eye-off-outline' : 'eye-outline'}
            label={revealed ? 'Hide characters' : 'Show characters'}
            onPress={() => setRevealed(!revealed)}
          />
        ) : (
          trailing
        )}
      </FieldBox>
    </Field>
  );
}
