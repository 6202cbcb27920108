import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useRef, useState } from 'react';
import { FormProvider, useForm, useFormState } from 'react-hook-form';
import { brokenRule, counted } from '@bowls/domain/common';
import {
  type MatchDay,
  type SavedFixtures,
  checkResultAt,
  dayFrom,
  dayToScore,
  matchDays,
  resultEdit,
  resultsForm,
  reviseDetails,
  sayFixture,
  teamFinder,
  typedResult,
} from '@bowls/domain/league';
import { useEditedVersion } from '@/hooks/useEditedVersion';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { confirm } from '@/store/confirm';
import { Banner } from '../common/Banner';
import { Card } from '../common/Card';
import { SubmitBar } from '../forms/SubmitBar';
import { DateStepper } from './DateStepper';
import { NoFixtures } from './FixturesView';
import { LeagueGate, type LeagueProps, LeagueScreen, todayIn } from './LeagueGate';
import { Restartable, useRestartIf } from './Restartable';
import { ResultFields, type ResultHandle } from './ResultFields';
import { useFinish } from './useFinish';

const TITLE = 'Enter results';

export const ResultsPage = () => <LeagueGate page={ChosenNight} adminOnly />;

function ChosenNight({ league, query }: LeagueProps) {
  const { date } = useLocalSearchParams<{ date?: string }>();
  const days = matchDays(league.fixtures);
  // Settled once, so that another admin's save cannot move the screen from under the typing.
  const [likeliest] = useState(dayToScore(days, todayIn(league))?.date ?? '');
  const day = dayFrom(days, date ?? likeliest);
  return day ? (
    <Restartable key={date}>
      <Night league={league} query={query} days={days} day={day} />
    </Restartable>
  ) : (
    <LeagueScreen league={league} title={TITLE}>
      <NoFixtures league={league} />
    </LeagueScreen>
  );
}

function Night({ league, query, days, day }: LeagueProps & { days: MatchDay[]; day: MatchDay }) {
  const [opened] = useState({ ...day, revision: league.revision });
  const games = opened.fixtures.map((first) => ({
    first,
    now: league.fixtures.find(({ id }) => id === first.id) ?? first,
  }));
  const form = useForm({
    resolver: zodResolver(resultsForm),
    defaultValues: { results: opened.fixtures.map(typedResult) },
  });
  const { isDirty, dirtyFields, isSubmitSuccessful } = useFormState({ control: form.control });
  const handles = useRef<(ResultHandle | null)[]>([]);
  const finish = useFinish(league, isDirty);
  const { withVersion } = useEditedVersion(league.revision, query.refetch);
  useRestartIf(!isDirty && games.some(({ first, now }) => now.version !== first.version));

  const saving = useSubmit(form, async ({ results }) => {
    const rules = { ...league, teams: teamFinder(league.roster) };
    const typed = games.flatMap((game, index) => {
      const result = results[index];
      if (!result || !Object.values(dirtyFields.results?.[index] ?? {}).includes(true)) return [];
      const edit = resultEdit(result, league);
      checkResultAt(`results.${index}`, () => reviseDetails(game.now, edit, rules));
      return [{ ...game, edit }];
    });
    if (typed.length === 0)
      throw brokenRule('invalid', 'There is nothing to save yet. Enter a result first.');

    const saved = await withVersion((revision) =>
      api.post<SavedFixtures>(`/leagues/${league.id}/fixtures`, {
        fixtures: typed.map(({ first, now, edit }) => ({
          ...edit,
          id: first.id,
          version: (revision === opened.revision ? first : now).version,
        })),
      }),
    );
    finish(saved, `${counted(typed.length, 'result')} saved`);
  });

  async function moveTo(date: string) {
    const question = { title: 'Change date without saving?', message: 'What you typed will be lost.' };
    if (date === opened.date) return;
    if (!isDirty || (await confirm({ ...question, action: 'Change date', cancel: 'Stay', danger: true }))) {
      router.setParams({ date });
    }
  }

  return (
    <FormProvider {...form}>
      <LeagueScreen league={league} title={TITLE} footer={<SubmitBar label="Save results" {...saving} />}>
        <DateStepper days={days} date={opened.date} onChange={moveTo} />
        {games.map(({ first, now }, index) => (
          <Card key={first.id}>
            {now.version !== first.version && !saving.busy && !isSubmitSuccessful && (
              <Banner tone="warning" message={`Someone else has just saved: ${sayFixture(now, league)}`} />
            )}
            <ResultFields
              name={`results.${index}`}
              scoring={league.scoring}
              home={now.home}
              away={now.away}
              ref={(handle) => void (handles.current[index] = handle)}
              onDone={() => handles.current.slice(index + 1).some((next) => next?.start())}
            />
          </Card>
        ))}
      </LeagueScreen>
    </FormProvider>
  );
}
