import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import type { Affiliate, Club } from '@bowls/domain/clubs';
import { api } from '@/services/api';
import { confirm } from '@/store/confirm';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { EmptyState } from '../common/EmptyState';
import { Row } from '../common/layout';
import { ListRow } from '../common/ListRow';
import { Loaded } from '../common/Loaded';
import { Section } from '../common/Section';
import { ClubGate } from '../shell/ClubGate';
import { Screen } from '../shell/Screen';
import { affiliatesTitle, describeClub } from './describeClub';
import { clubSearch, useAffiliates, useClubAction } from './queries';
import { RowButton } from './RowButton';
import { SearchSheet } from './SearchSheet';

const clubsSide = (clubId: string, associationId: string) => `/clubs/${clubId}/associations/${associationId}`;

async function partIfAgreed(path: string, action: string, club: Club, association: Club) {
  const agreed = await confirm({
    title: `Take ${club.name} out of ${association.name}?`,
    message:
      "The club's members will no longer find the association in their list, or hear its news. No results are lost.",
    action,
    danger: true,
  });
  if (agreed) await api.delete(path);
}

export function AssociationPage() {
  return (
    <ClubGate title="Association" parent="/settings" adminOnly>
      {(club) => <Affiliates club={club} />}
    </ClubGate>
  );
}

function Affiliates({ club }: { club: Club }) {
  const query = useAffiliates(club.id);
  return (
    <Screen title={affiliatesTitle(club)} subtitle={club.name} parent="/settings" onRefresh={query.refetch}>
      <Loaded query={query}>
        {({ items }) =>
          club.type === 'association' ? (
            <MemberClubs association={club} clubs={items} />
          ) : items[0] ? (
            <OurAssociation club={club} association={items[0]} />
          ) : (
            <NoAssociation club={club} />
          )
        }
      </Loaded>
    </Screen>
  );
}

function NoAssociation({ club }: { club: Club }) {
  const [open, setOpen] = useState(false);
  const [typed, setTyped] = useState('');
  const query = useQuery({
    ...clubSearch(typed, 'association'),
    enabled: open,
    select: ({ items }) =>
      items.map((found) => ({ id: found.id, title: found.name, detail: describeClub(found) })),
  });
  const asking = useClubAction((id: string) => api.put(clubsSide(club.id, id)));
  return (
    <EmptyState
      icon="hub"
      title="Not in an association"
      message="Join one, and your members will see its competitions, leagues and fixtures too."
    >
      <Button label="Ask to join" onPress={() => setOpen(true)} busy={asking.busy} />
      {open && (
        <SearchSheet
          title="Ask to join"
          label="Association name"
          whenNone="No association found. Try part of its name."
          {...{ typed, setTyped, query }}
          onPick={asking.run}
          onClose={() => setOpen(false)}
        />
      )}
    </EmptyState>
  );
}

function OurAssociation({ club, association }: { club: Club; association: Affiliate }) {
  const path = clubsSide(club.id, association.id);
  const joined = association.status === 'joined';
  return (
    <>
      <Card flush>
        <ListRow
          icon={joined ? 'hub' : 'hourglass-top'}
          title={association.name}
          detail={joined ? 'Your club is a member' : 'Waiting for its admins to accept'}
        />
      </Card>
      <RowButton
        label={joined ? 'Leave' : 'Stop asking'}
        about={association.name}
        action={() => (joined ? partIfAgreed(path, 'Leave', club, association) : api.delete(path))}
      />
    </>
  );
}

function MemberClubs({ association, clubs }: { association: Club; clubs: Affiliate[] }) {
  if (clubs.length === 0) {
    return (
      <EmptyState
        icon="hub"
        title="No clubs yet"
        message="A club's admin asks to join from Settings, then Association. You accept here."
      />
    );
  }

  function buttons(club: Affiliate) {
    const path = `/associations/${association.id}/clubs/${club.id}`;
    return club.status === 'joined' ? (
      <RowButton
        label="Remove"
        about={club.name}
        action={() => partIfAgreed(path, 'Remove', club, association)}
      />
    ) : (
      <Row gap="sm" wrap style={{ flexShrink: 1 }}>
        <RowButton label="Decline" about={club.name} action={() => api.delete(path)} />
        <RowButton kind="main" label="Accept" about={club.name} action={() => api.put(path)} />
      </Row>
    );
  }

  return Object.entries({ asked: 'Asking to join', joined: 'Members' }).map(([status, title]) => {
    const listed = clubs.filter((club) => club.status === status);
    return (
      listed.length > 0 && (
        <Section key={status} title={title}>
          <Card flush>
            {listed.map((club) => (
              <ListRow key={club.id} title={club.name} detail={describeClub(club)} trailing={buttons(club)} />
            ))}
          </Card>
        </Section>
      )
    );
  });
}
