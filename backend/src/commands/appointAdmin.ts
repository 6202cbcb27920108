import { appointByOperator } from '../services/clubs/admins';
import { readEmail, withContext } from './withContext';

export async function appointAdmin(idOrName: string, address: string) {
  const email = readEmail(address);
  const { member, club } = await withContext((context) => appointByOperator(context, idOrName, email));
  console.log(`${member} is now an admin of ${club}.`);
}
