import type { Club } from '@bowls/domain/clubs';
import { type Setting, affiliate, makeAdmin, newMember } from '../tools/client';
import { publishedCompetition } from '../tools/competitions';

const CLUBS = ['Willow Bank', 'Example Park', 'Sample Green', 'Mockford', 'Much Pretending', 'Little Madeup'];

/** The club's association, which the secretary helps to run, with a cup of its own and a club asking to join. */
export async function enterAssociation(ours: Setting) {
  const admin = await newMember(ours.admin.url, 'Demo County Officer');
  const create = (details: Partial<Club>) =>
    admin.post<Club>('/clubs', { timeZone: ours.club.timeZone, ...details });
  const county = {
    admin,
    club: await create({ name: 'Demoshire Bowling Association', type: 'association' }),
  };
  await publishedCompetition(county, CLUBS, { name: 'County Fours', format: 'fours' });
  await affiliate(ours, county);
  await makeAdmin(county, ours.admin);

  const neighbour = await create({ name: 'Example Park BC', town: 'Mockford' });
  await admin.put(`/clubs/${neighbour.id}/associations/${county.club.id}`);
}
