import * as z from 'zod';
import { field } from '../common';

const clubType = z.enum(['club', 'association'], 'Choose club or association');

export const newClub = z.object({
  name: field.name("Enter the club's name"),
  type: clubType.default('club'),
  town: field.shortText.default(''),
  timeZone: field.timeZone,
});
export type NewClub = z.infer<typeof newClub>;

export const club = z.object({
  id: field.id,
  name: z.string(),
  type: clubType,
  town: z.string(),
  timeZone: z.string(),
  parentAssociationId: field.id.nullable(),
  adminUserIds: z.array(field.id),
});
export type Club = z.infer<typeof club>;

export const clubSearch = z.object({ q: field.shortText.default('') });
