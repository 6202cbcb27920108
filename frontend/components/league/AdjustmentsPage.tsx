import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { useForm, useFormState } from 'react-hook-form';
import { type Adjustment, type League, adjustmentForm, sayAdjustment } from '@bowls/domain/league';
import { useAction } from '@/hooks/useAction';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { acceptItem } from '@/services/items';
import { confirm } from '@/store/confirm';
import { toast } from '@/store/toasts';
import { IconButton } from '../common/Button';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Section } from '../common/Section';
import { ChoiceField, TextField } from '../forms/fields';
import { SelectField } from '../forms/SelectField';
import { SubmitBar } from '../forms/SubmitBar';
import { LeagueGate, type LeagueProps, LeagueScreen, teamOptions } from './LeagueGate';

const KINDS = [
  { value: 'deduction', label: 'Deduction' },
  { value: 'bonus', label: 'Bonus' },
];

export const AdjustmentsPage = () => <LeagueGate page={Adjustments} adminOnly />;

function Adjustments({ league }: LeagueProps) {
  const client = useQueryClient();
  const form = useForm({
    resolver: zodResolver(adjustmentForm),
    defaultValues: { team: '', kind: 'deduction' as const, points: '', reason: '' },
  });
  const { control } = form;
  useLeaveGuard(useFormState({ control }).isDirty);

  async function store(adjustments: Adjustment[]) {
    acceptItem(
      client,
      await api.put<League>(`/leagues/${league.id}`, { adjustments, version: league.version }),
    );
  }

  const saving = useSubmit(form, async (row) => {
    await store([...league.adjustments, row]);
    toast.good(sayAdjustment(row));
    form.reset();
  });

  const removal = useAction(async (row: Adjustment) => {
    const question = {
      title: 'Take this off the table?',
      message: sayAdjustment(row),
      action: 'Take it off',
      danger: true,
    };
    if (await confirm(question)) await store(league.adjustments.filter((other) => other !== row));
  });

  return (
    <LeagueScreen
      league={league}
      title="Deductions and bonuses"
      footer={<SubmitBar label="Add to the table" {...saving} />}
    >
      <Card>
        <SelectField control={control} name="team" label="Team" options={teamOptions(league)} />
        <ChoiceField control={control} name="kind" label="Kind" options={KINDS} />
        <TextField control={control} name="points" label="Points" inputMode="decimal" />
        <TextField
          control={control}
          name="reason"
          label="Reason"
          hint="Printed under the table."
          onSubmitEditing={saving.submit}
        />
      </Card>
      {league.adjustments.length > 0 && (
        <Section title="Already in the table">
          <Card flush>
            {league.adjustments.map((row, index) => (
              <ListRow
                key={index}
                title={sayAdjustment(row)}
                trailing={
                  <IconButton
                    icon="delete-outline"
                    label={`Remove ${sayAdjustment(row)}`}
                    onPress={() => removal.run(row)}
                  />
                }
              />
            ))}
          </Card>
        </Section>
      )}
    </LeagueScreen>
  );
}
