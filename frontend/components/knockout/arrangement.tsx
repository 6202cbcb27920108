import type { Control, FieldValues } from 'react-hook-form';
import * as z from 'zod';
import { field } from '@bowls/domain/common';
import { Row } from '../common/layout';
import { TextField, WhenField } from '../forms/fields';

export const blankOr = <Schema extends z.ZodType<unknown, string>>(schema: Schema) =>
  z
    .string()
    .transform((typed) => typed.trim() || null)
    .pipe(schema.nullable());

export const arrangementForm = z.object({
  date: blankOr(field.date),
  time: blankOr(field.time),
  venue: blankOr(field.shortText),
});

type Typed = z.input<typeof arrangementForm>;

/** A date, a time and a venue, in any form that has those fields. */
export function ArrangementFields<Values extends Typed & FieldValues, Checked>(props: {
  control: Control<Values, unknown, Checked>;
}) {
  const control = props.control as unknown as Control<Typed>;
  return (
    <>
      <Row wrap>
        <WhenField control={control} name="date" mode="date" label="Date" grow />
        <WhenField control={control} name="time" mode="time" label="Time" grow />
      </Row>
      <TextField control={control} name="venue" label="Venue" hint="A green or a rink, such as Rink 3." />
    </>
  );
}
