import { useState } from 'react';
import { type Club, INVITATION_DAYS, type Invitation, type NewInvitation } from '@bowls/domain/clubs';
import { sayInstant } from '@bowls/domain/common';
import { useAction } from '@/hooks/useAction';
import { SERVER_URL } from '@/lib/server';
import { shareText } from '@/lib/share';
import { api } from '@/services/api';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { useAdminList, useClubAction } from './queries';
import { RowButton } from './RowButton';

const TERMS = `It works once, within ${INVITATION_DAYS} days.`;
const WHERE = 'Settings, then Become an admin';

// After the #, the code is never sent in a request, and so reaches no log.
const invitationText = (club: Club, code: string) =>
  `Please help to run ${club.name} as an admin. Open ${SERVER_URL}/invitation#${code} or enter ${code} in the app, under ${WHERE}. ${TERMS}`;

export function InviteButton({ club }: { club: Club }) {
  const [code, setCode] = useState('');
  const inviting = useClubAction(async () =>
    setCode((await api.post<NewInvitation>(`/clubs/${club.id}/invitations`)).code),
  );
  const sharing = useAction(() => shareText(invitationText(club, code)));
  return (
    <>
      <Button icon="person-add" label="Invite an admin" onPress={inviting.run} busy={inviting.busy} />
      {code !== '' && (
        <Sheet
          title="Invitation"
          onClose={() => setCode('')}
          footer={<Button icon="share" label="Share the link" onPress={sharing.run} />}
        >
          <Text variant="score" color="green" centred selectable>
            {code}
          </Text>
          <Text>Share the link, or read out this code for them to enter under {WHERE}.</Text>
          <Text color="quiet">{TERMS} It will not be shown again.</Text>
        </Sheet>
      )}
    </>
  );
}

export function OpenInvitations({ club }: { club: Club }) {
  const invitations = useAdminList<Invitation>(club.id, 'invitations').data?.items ?? [];
  if (invitations.length === 0) return null;
  return (
    <Section title="Invitations not yet used">
      <Card flush>
        {invitations.map(({ id, invitedBy, expiresAt }) => (
          <ListRow
            key={id}
            title={`From ${invitedBy}`}
            detail={`Until ${sayInstant(expiresAt, club.timeZone)}`}
            trailing={
              <RowButton
                label="Cancel"
                about={`invitation from ${invitedBy}`}
                action={() => api.delete(`/clubs/${club.id}/invitations/${id}`)}
              />
            }
          />
        ))}
      </Card>
    </Section>
  );
}
