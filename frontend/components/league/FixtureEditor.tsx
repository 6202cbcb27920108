import { zodResolver } from '@hookform/resolvers/zod';
import { useState } from 'react';
import { FormProvider, useForm, useFormState, useWatch } from 'react-hook-form';
import {
  type Fixture,
  type FixtureEdit,
  type SavedFixtures,
  checkResultAt,
  fixtureForm,
  gameOfFixture,
  resultEdit,
  reviseDetails,
  sayFixture,
  teamFinder,
  typedResult,
} from '@bowls/domain/league';
import { useAction } from '@/hooks/useAction';
import { useEditedVersion } from '@/hooks/useEditedVersion';
import { useSubmit } from '@/hooks/useSubmit';
import { newId } from '@/lib/ids';
import { api } from '@/services/api';
import { confirm } from '@/store/confirm';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { Section } from '../common/Section';
import { TextField, WhenField } from '../forms/fields';
import { SelectField } from '../forms/SelectField';
import { SubmitBar } from '../forms/SubmitBar';
import { RemindButton } from '../reminders/RemindButton';
import { type LeagueProps, LeagueScreen, teamOptions } from './LeagueGate';
import { useRestartIf } from './Restartable';
import { ResultFields } from './ResultFields';
import { useFinish } from './useFinish';

/** Adds a fixture, or with `fixture` scores, rearranges or deletes one. */
export function FixtureEditor({ league, query, fixture }: LeagueProps & { fixture?: Fixture }) {
  const [id] = useState(fixture?.id ?? newId);
  const form = useForm({
    resolver: zodResolver(fixtureForm),
    defaultValues: {
      date: fixture?.date ?? '',
      time: fixture?.time ?? '',
      venue: fixture?.venue ?? '',
      home: fixture?.home ?? '',
      away: fixture?.away ?? '',
      result: typedResult(fixture),
    },
  });
  const { control } = form;
  const { isDirty, dirtyFields, isSubmitSuccessful } = useFormState({ control });
  const [home, away] = useWatch({ control, name: ['home', 'away'] });
  const finish = useFinish(league, isDirty);
  const { withVersion, isOvertaken } = useEditedVersion(fixture?.version, query.refetch);
  useRestartIf(isOvertaken && !isDirty);
  const path = `/league-fixtures/${id}`;
  const game = fixture && gameOfFixture(league, fixture);

  const saving = useSubmit(form, async ({ result, ...details }) => {
    // Only what was typed is sent, so that saving again after a clash keeps the rest of the other change.
    const edit: FixtureEdit = Object.fromEntries(
      Object.entries(details).filter(([name]) => !fixture || dirtyFields[name as keyof typeof details]),
    );
    if (Object.values(dirtyFields.result ?? {}).includes(true))
      Object.assign(edit, resultEdit(result, league));
    else if (fixture?.status === 'postponed' && edit.date) edit.status = 'scheduled';
    checkResultAt('result', () =>
      reviseDetails(fixture, edit, { ...league, teams: teamFinder(league.roster) }),
    );

    const saved = await withVersion((version) =>
      api.put<Fixture & SavedFixtures>(path, { ...edit, leagueId: league.id, version }),
    );
    finish(saved, `Saved: ${sayFixture(saved, league)}`);
  });

  const deletion = useAction(async (doomed: Fixture) => {
    const agreed = await confirm({
      title: 'Delete this fixture?',
      message: 'Members will be told, and any result will come out of the table.',
      lines: [sayFixture(doomed, league)],
      action: 'Delete',
      danger: true,
    });
    if (agreed) finish(await api.delete<SavedFixtures>(path), 'Fixture deleted');
  });

  const teams = (
    <Section title="Teams">
      <Card>
        <SelectField control={control} name="home" label="Home team" options={teamOptions(league)} />
        <SelectField control={control} name="away" label="Away team" options={teamOptions(league)} />
      </Card>
    </Section>
  );
  const result = (
    <Section title={fixture ? 'Result' : 'Result, if it has one'}>
      <Card>
        <ResultFields
          name="result"
          scoring={league.scoring}
          home={home || 'Home team'}
          away={away || 'Away team'}
        />
      </Card>
    </Section>
  );
  return (
    <FormProvider {...form}>
      <LeagueScreen
        league={league}
        title={fixture ? 'Edit fixture' : 'Add a fixture'}
        footer={<SubmitBar label="Save" {...saving} />}
      >
        {fixture && isOvertaken && !saving.busy && !isSubmitSuccessful && (
          <Banner tone="warning" message={`Someone else has just saved: ${sayFixture(fixture, league)}`} />
        )}
        {fixture ? result : teams}
        <Section title="When and where">
          <Card>
            <Row wrap>
              <WhenField
                grow
                control={control}
                name="date"
                mode="date"
                label="Date"
                hint={fixture?.status === 'postponed' ? 'A new date puts it back on.' : undefined}
              />
              <WhenField grow control={control} name="time" mode="time" label="Time (optional)" />
            </Row>
            <TextField control={control} name="venue" label="Venue (optional)" autoCapitalize="words" />
            {game && <RemindButton game={game} />}
          </Card>
        </Section>
        {fixture ? teams : result}
        {fixture && (
          <Button
            kind="danger"
            icon="delete"
            label="Delete fixture"
            onPress={() => deletion.run(fixture)}
            busy={deletion.busy}
          />
        )}
      </LeagueScreen>
    </FormProvider>
  );
}
