import { zodResolver } from '@hookform/resolvers/zod';
import { useController, useForm, useFormState, useWatch } from 'react-hook-form';
import { counted } from '@bowls/domain/common';
import { type SavedFixtures, isStillToPlay, roundRobinForm } from '@bowls/domain/league';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { Card } from '../common/Card';
import { Row } from '../common/layout';
import { ChoiceField, TextField, WhenField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { Toggle } from '../forms/Toggle';
import { WhenBox } from '../forms/WhenBox';
import { LeagueGate, type LeagueProps, LeagueScreen } from './LeagueGate';
import { RoundsPreview } from './RoundsPreview';
import { useFinish } from './useFinish';

const CYCLES = [
  { value: 1, label: 'Once' },
  { value: 2, label: 'Home and away' },
];

export const GeneratePage = () => <LeagueGate page={Generate} adminOnly />;

function Generate({ league }: LeagueProps) {
  const form = useForm({
    resolver: zodResolver(roundRobinForm),
    defaultValues: {
      cycles: 2,
      firstDate: '',
      time: '',
      daysBetween: '7',
      skipDates: [],
      replaceUnplayed: false,
    },
  });
  const { control } = form;
  const { field: replacing } = useController({ control, name: 'replaceUnplayed' });
  const { field: skipped } = useController({ control, name: 'skipDates' });
  const plan = roundRobinForm.safeParse(useWatch({ control })).data;
  const finish = useFinish(league, useFormState({ control }).isDirty);
  const unplayed = league.fixtures.filter(isStillToPlay).length;

  const saving = useSubmit(form, async (checked) => {
    const saved = await api.post<SavedFixtures>(`/leagues/${league.id}/generate`, {
      ...checked,
      version: league.version,
    });
    finish(saved, `${counted(saved.added, 'fixture')} added`);
  });

  return (
    <LeagueScreen
      league={league}
      title="Generate fixtures"
      footer={<SubmitBar label="Add these fixtures" {...saving} />}
    >
      <Card>
        <ChoiceField control={control} name="cycles" label="Teams meet" options={CYCLES} />
        <Row wrap>
          <WhenField grow control={control} name="firstDate" mode="date" label="First date" />
          <WhenField grow control={control} name="time" mode="time" label="Time (optional)" />
        </Row>
        <TextField control={control} name="daysBetween" label="Days between rounds" inputMode="numeric" />
        <SkippedDates dates={skipped.value} onChange={skipped.onChange} />
      </Card>
      {unplayed > 0 && (
        <Card flush>
          <Toggle
            label={`Replace the ${counted(unplayed, 'unplayed fixture')}`}
            detail="Results stay, and those games are not arranged again."
            value={replacing.value ?? false}
            onChange={replacing.onChange}
          />
        </Card>
      )}
      <RoundsPreview
        league={league}
        plan={plan}
        onSkip={(date) => skipped.onChange([...skipped.value.filter(Boolean), date])}
      />
    </LeagueScreen>
  );
}

/** Each date has a box, and there is always an empty one for the next. */
function SkippedDates({ dates, onChange }: { dates: string[]; onChange: (dates: string[]) => void }) {
  const boxes = dates.at(-1) === '' ? dates : [...dates, ''];
  return boxes.map((date, index) => (
    <WhenBox
      key={index}
      mode="date"
      label={index === 0 ? 'A date to skip (optional)' : `Date to skip ${index + 1}`}
      value={date}
      onChange={(picked) => onChange(boxes.map((other, at) => (at === index ? picked : other)))}
    />
  ));
}
