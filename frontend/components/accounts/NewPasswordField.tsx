import type { Control, Path } from 'react-hook-form';
import { LIMITS } from '@bowls/domain/common';
import { PasswordField } from '../forms/fields';

interface Props<Values extends { password: string }, Checked> {
  control: Control<Values, unknown, Checked>;
  label: string;
  onSubmit: () => void;
}

export function NewPasswordField<Values extends { password: string }, Checked>({
  control,
  label,
  onSubmit,
}: Props<Values, Checked>) {
  return (
    <PasswordField
      control={control}
      name={'password' as Path<Values>}
      label={label}
      hint={`At least ${LIMITS.passwordMin} characters. A few words together work well.`}
      autoComplete="new-password"
      onSubmitEditing={onSubmit}
    />
  );
}
