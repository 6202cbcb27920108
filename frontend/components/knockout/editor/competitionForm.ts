import * as z from 'zod';
import { readNameList } from '@bowls/domain/common';
import {
  type Competition,
  type CompetitionEdit,
  competitionDetails,
  drawMode,
  drawOrder,
  entryFaults,
} from '@bowls/domain/knockout';

export const withLines = (list: string, more: string) =>
  [list.trimEnd(), more.trim()].filter(Boolean).join('\n');

export const entrantsOf = ({ entrants, adding }: { entrants: string; adding: string }) =>
  readNameList(withLines(entrants, adding));

export const competitionForm = competitionDetails
  .extend({
    entrants: z.string(),
    /** The "Add an entrant" box. A name left in it counts, and so is never lost. */
    adding: z.string(),
    mode: drawMode,
    order: drawOrder,
  })
  .superRefine((values, context) => {
    const [fault] = entryFaults(entrantsOf(values));
    if (fault) context.addIssue({ code: 'custom', path: ['entrants'], message: fault.message });
  });

export type CompetitionValues = z.infer<typeof competitionForm>;

/** What differs from the form as it was opened. Only this is kept or sent, so that others' changes to the rest stand. */
export const alterationsOf = (values: CompetitionValues, opened: CompetitionValues | undefined) =>
  Object.fromEntries(
    Object.entries(values).filter(([name, value]) => value !== opened?.[name as keyof CompetitionValues]),
  ) as Partial<CompetitionValues>;

export function editOf(values: CompetitionValues, opened: CompetitionValues | undefined): CompetitionEdit {
  const { name, format, notes, entrants, adding } = alterationsOf(values, opened);
  const isSameList = entrants === undefined && adding === undefined;
  return {
    name,
    format,
    notes,
    entrants: isSameList ? undefined : entrantsOf(values).map(({ label }) => ({ label })),
  };
}

export const listOf = ({ entrants }: Competition) => entrants.map(({ label }) => label).join('\n');

export const valuesOf = (competition?: Competition): CompetitionValues => ({
  name: competition?.name ?? '',
  format: competition?.format ?? 'singles',
  notes: competition?.notes ?? '',
  entrants: competition ? listOf(competition) : '',
  adding: '',
  mode: competition?.draw?.mode ?? 'preliminary',
  order: competition?.draw?.order ?? 'random',
});
