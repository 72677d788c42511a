import { type Control, type FieldPath, useController } from 'react-hook-form';

import { Field, type FieldProps } from './Field';

interface MeasurementFieldProps<
  Texts extends Record<string, string>,
  Values,
> extends Pick<FieldProps, 'label' | 'unit' | 'hint' | 'variant'> {
  control: Control<Texts, unknown, Values>;
  name: FieldPath<Texts>;
}

/** A decimal field bound to a form. */
export function MeasurementField<Texts extends Record<string, string>, Values>({
  control,
  name,
  ...fieldProps
}: MeasurementFieldProps<Texts, Values>) {
  const {
    field: { ref, value, onChange, onBlur },
    fieldState,
  } = useController({ control, name });
  return (
    <Field
      ref={ref}
      value={value}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      keyboardType="decimal-pad"
      {...fieldProps}
    />
  );
}
