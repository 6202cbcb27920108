import { useState } from 'react';
import { type FieldValues, type Path, type UseFormReturn, get } from 'react-hook-form';
import { Refusal } from '@bowls/domain/common';
import { Failure, messageOf } from '@/services/failure';

/**
 * Validates a form, then saves it. A refusal, from a rule or from the server, goes beside the fields
 * that it names, or else into `problem`. What was typed is never touched.
 */
export function useSubmit<Values extends FieldValues, Checked>(
  form: UseFormReturn<Values, unknown, Checked>,
  save: (values: Checked) => Promise<unknown>,
) {
  const [busy, setBusy] = useState(false);
  const [problem, setProblem] = useState<string>();

  function explain(error: unknown) {
    const details =
      error instanceof Failure ? error.answer?.details : error instanceof Refusal ? error.details : undefined;
    const faults = Object.entries(details?.fields ?? {}).filter(
      ([name]) => get(form.getValues(), name) !== undefined,
    );
    for (const [name, message] of faults)
      form.setError(name as Path<Values>, { message }, { shouldFocus: true });
    if (faults.length === 0) setProblem(messageOf(error));
  }

  async function submit() {
    if (busy) return;
    setProblem(undefined);
    setBusy(true);
    await form
      .handleSubmit((values) => save(values))()
      .catch(explain);
    setBusy(false);
  }

  return { submit, busy, problem };
}
