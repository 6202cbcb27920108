import * as z from 'zod';
import { readNameList } from '@bowls/domain/common';
import {
  type Competition,
  competitionDetails,
  drawMode,
  drawOrder,
  entryFaults,
} from '@bowls/domain/knockout';

export const withLines = (list: string, more: string) =>
  [list.trimEnd(), more.trim()].filter(Boolean).join('\n');

export const competitionForm = competitionDetails
  .extend({
    entrants: z.string(),
    /** The "Add an entrant" box. A name left in it counts, and so is never lost. */
    adding: z.string(),
    mode: drawMode,
    order: drawOrder,
  })
  .refine(({ entrants, adding }) => entryFaults(readNameList(withLines(entrants, adding))).length === 0, {
    path: ['entrants'],
    error: 'Put right what is marked below.',
  });

export type CompetitionValues = z.infer<typeof competitionForm>;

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
