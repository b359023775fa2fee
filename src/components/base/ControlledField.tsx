import {
  type Control,
  type FieldPathByValue,
  type FieldValues,
  useController,
} from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface ControlledFieldProps<Values extends FieldValues, Output> extends Omit<
  FieldProps,
  'value'
> {
  control: Control<Values, unknown, Output>;
  name: FieldPathByValue<Values, string>;
}

/** A `Field` bound to react-hook-form. The schema's messages must already be translated. */
export function ControlledField<Values extends FieldValues, Output>({
  control,
  name,
  error,
  ...fieldProps
}: ControlledFieldProps<Values, Output>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      {...fieldProps}
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message ?? error}
    />
  );
}
