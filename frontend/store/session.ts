import { create } from 'zustand';
import { vault } from '@/lib/vault';

export interface Session {
  token: string;
  userId: string;
}

interface SessionState {
  session: Session | null;
  /** Someone who chose to sign out is not taken back to the screen they left. */
  leftByChoice: boolean;
}

export const useSession = create<SessionState>(() => ({ session: null, leftByChoice: false }));

// Or a tab left behind would go on showing one member's drafts to the next.
vault.onChange((kept) =>
  useSession.setState({ session: kept ? (JSON.parse(kept) as Session) : null, leftByChoice: true }),
);

export const useUserId = () => useSession((state) => state.session?.userId ?? '');

export async function restoreSession() {
  const kept = await vault.read();
  if (kept) useSession.setState({ session: JSON.parse(kept) as Session });
}

export async function beginSession(session: Session) {
  await vault.write(JSON.stringify(session));
  useSession.setState({ session, leftByChoice: false });
}

export async function endSession({ leftByChoice }: { leftByChoice: boolean }) {
  useSession.setState({ session: null, leftByChoice });
  await vault.clear();
}
