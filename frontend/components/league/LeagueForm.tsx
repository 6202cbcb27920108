import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import {
  type League,
  type LeagueEdit,
  type LeagueSettings,
  type Team,
  leagueForm,
} from '@bowls/domain/league';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { acceptItem } from '@/services/items';
import { toast } from '@/store/toasts';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { Section } from '../common/Section';
import { ChoiceField, TextField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { Screen } from '../shell/Screen';
import { TeamFields, useTeamList } from './TeamFields';

const SCORING = [
  { value: 'shots', label: 'From the shots' },
  { value: 'entered', label: 'Entered with each result' },
];

export type FormEdit = Omit<LeagueEdit, 'teams'> & { teams: Team[] };

interface Props {
  title: string;
  subtitle?: string;
  parent: Href;
  start: Omit<LeagueSettings, 'adjustments'>;
  /** Resolves to nothing if the admin thinks better of it. */
  save: (edit: FormEdit) => Promise<League | undefined>;
  /** Shown above the form, except while it is being saved. */
  children?: ReactNode;
}

export function LeagueForm({ start, save, children, ...screen }: Props) {
  const client = useQueryClient();
  const form = useForm({
    resolver: zodResolver(leagueForm),
    defaultValues: {
      name: start.name,
      teams: start.roster.map(({ id, name }) => ({ teamId: id, name })),
      moreTeams: '',
      scoring: start.scoring,
      pointsWin: `${start.pointsWin}`,
      pointsDraw: `${start.pointsDraw}`,
    },
  });
  const { control } = form;
  const isEntered = useWatch({ control, name: 'scoring' }) === 'entered';
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const teamList = useTeamList(form);

  const saving = useSubmit(form, async ({ teams, moreTeams, ...settings }) => {
    const league = await save({
      ...settings,
      teams: teams.map(({ teamId, name }) => ({ id: teamId, name })),
    });
    if (!league) return;
    acceptItem(client, league);
    toast.good(`${league.name} saved`);
    leave(() => router.dismissTo(`/leagues/${league.id}`));
  });

  async function submit() {
    if (teamList.addTyped()) await saving.submit();
  }

  return (
    <Screen {...screen} footer={<SubmitBar label="Save league" {...saving} submit={submit} />}>
      {!saving.busy && children}
      <Card>
        <TextField control={control} name="name" label="League name" autoCapitalize="words" />
      </Card>
      <TeamFields control={control} {...teamList} />
      <Section title="Points">
        <Card>
          <ChoiceField
            control={control}
            name="scoring"
            label="How points are given"
            options={SCORING}
            hint={
              isEntered
                ? 'For leagues with rink points. Halves are allowed. The figures below are used where none are entered, as for a conceded game.'
                : 'The side with more shots takes the points for a win.'
            }
          />
          <Row wrap>
            <TextField grow control={control} name="pointsWin" label="Points for a win" inputMode="numeric" />
            <TextField
              grow
              control={control}
              name="pointsDraw"
              label="Points for a draw"
              inputMode="numeric"
            />
          </Row>
        </Card>
      </Section>
    </Screen>
  );
}
