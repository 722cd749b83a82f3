import { type Control, type FieldPathByValue, type FieldValues, useController } from 'react-hook-form';

import { TextField, type TextFieldProps } from './TextField';

interface FormTextFieldProps<TValues extends FieldValues, TOutput> extends Omit<
  TextFieldProps,
  'value' | 'onChangeText' | 'error' | 'ref'
> {
  control: Control<TValues, unknown, TOutput>;
  name: FieldPathByValue<TValues, string>;
  /** Shown while the form's schema rejects the field. A function receives the message of the schema's issue. */
  errorText?: string | ((issueMessage: string) => string);
  /** Moves the focus when the Next key is pressed, usually with `form.setFocus`. */
  onNext?: () => void;
}

/** A `TextField` bound to a react-hook-form field. */
export function FormTextField<TValues extends FieldValues, TOutput>({
  control,
  name,
  errorText,
  onNext,
  ...props
}: FormTextFieldProps<TValues, TOutput>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState: { error },
  } = useController({ control, name });
  return (
    <TextField
      {...(onNext && { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: onNext })}
      {...props}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={error && (typeof errorText === 'function' ? errorText(error.message ?? '') : errorText)}
    />
  );
}
