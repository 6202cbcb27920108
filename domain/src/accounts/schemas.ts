import * as z from 'zod';
import { LIMITS, field } from '../common';

const email = z
  .string('Enter your email address')
  .trim()
  .toLowerCase()
  .max(254, 'Use at most 254 characters')
  .pipe(z.email('Enter an email address such as ann@example.org'));

const newPassword = z
  .string('Choose a password')
  .min(LIMITS.passwordMin, `Use at least ${LIMITS.passwordMin} characters`)
  .max(LIMITS.passwordMax, `Use at most ${LIMITS.passwordMax} characters`);

export const registration = z.object({
  displayName: field.name('Enter your name'),
  email,
  password: newPassword,
});
export type Registration = z.infer<typeof registration>;

export const credentials = z.object({
  email,
  password: z
    .string('Enter your password')
    .min(1, 'Enter your password')
    .max(LIMITS.passwordMax, `A password has at most ${LIMITS.passwordMax} characters`),
});
export type Credentials = z.infer<typeof credentials>;

export const user = z.object({
  id: field.id,
  displayName: z.string(),
  email: z.string(),
  followedClubIds: z.array(field.id),
  pushOptIn: z.boolean(),
});
export type User = z.infer<typeof user>;

export const signedIn = z.object({ token: z.string(), user });
export type SignedIn = z.infer<typeof signedIn>;
