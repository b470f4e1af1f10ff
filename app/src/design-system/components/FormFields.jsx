import { useController } from 'react-hook-form';
import { CellField } from './CellField';
import { ChoiceField, DayField, OptionField } from './PickerFields';
import { InputField } from './InputField';

/** Binds a field to react-hook-form, and still tells the caller's own listener of each change. */
function useBinding(control, name, listener) {
  const { field, fieldState } = useController({ control, name });
  function change(value) {
    field.onChange(value);
    listener?.(value);
  }
  return { field, change, error: fieldState.error?.message };
}

export function FormInputField({
  as: Input = InputField,
  control,
  name,
  onChangeText,
  onBlur,
  ...props
}) {
  const { field, change, error } = useBinding(control, name, onChangeText);
  function blur(event) {
    field.onBlur();
    onBlur?.(event);
  }
  return (
    <Input
      error={error}
      {...props}
      ref={field.ref}
      value={field.value}
      onChangeText={change}
      onBlur={blur}
    />
  );
}

function FormPicker({ as: Picker, control, name, onChange, ...props }) {
  const { field, change, error } = useBinding(control, name, onChange);
  return <Picker error={error} {...props} value={field.value} onChange={change} />;
}

export const FormCellField = (props) => <FormInputField as={CellField} {...props} />;
export const FormOptionField = (props) => <FormPicker as={OptionField} {...props} />;
export const FormDayField = (props) => <FormPicker as={DayField} {...props} />;
export const FormChoiceField = (props) => <FormPicker as={ChoiceField} {...props} />;
