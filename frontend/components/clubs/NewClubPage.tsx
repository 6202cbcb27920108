import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { type Club, newClub } from '@bowls/domain/clubs';
import { chooseClub } from '@/hooks/useClubs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { toast } from '@/store/toasts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { ChoiceField, TextField } from '../forms/fields';
import { Screen } from '../shell/Screen';

const TYPES = [
  { value: 'club', label: 'Club' },
  { value: 'association', label: 'Association' },
];

export function NewClubPage() {
  const client = useQueryClient();
  const form = useForm({
    resolver: zodResolver(newClub),
    defaultValues: {
      name: '',
      type: 'club',
      town: '',
      timeZone: Intl.DateTimeFormat().resolvedOptions().timeZone,
    },
  });
  const { control } = form;
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const { submit, busy, problem } = useSubmit(form, async (details) => {
    const club = await api.post<Club>('/clubs', details);
    chooseClub(club.id);
    await client.invalidateQueries({ queryKey: ['me'] });
    toast.good(`${club.name} created`);
    leave(() => router.dismissTo('/'));
  });

  return (
    <Screen
      title="Create a club"
      subtitle="You will be its admin"
      parent="/clubs"
      footer={
        <>
          <Banner message={problem} />
          <Button label="Create club" onPress={submit} busy={busy} />
        </>
      }
    >
      <Card>
        <TextField control={control} name="name" label="Name" autoCapitalize="words" />
        <ChoiceField
          control={control}
          name="type"
          label="Kind"
          options={TYPES}
          hint="An association groups several clubs."
        />
        <TextField
          control={control}
          name="town"
          label="Town"
          hint="Tells your club from others of the same name."
        />
        <TextField
          control={control}
          name="timeZone"
          label="Time zone"
          autoCapitalize="none"
          hint="Games and reminders keep this clock."
        />
      </Card>
    </Screen>
  );
}
