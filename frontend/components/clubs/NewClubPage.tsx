import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useFormState, useWatch } from 'react-hook-form';
import { type Club, newClub } from '@bowls/domain/clubs';
import { chooseClub } from '@/hooks/useClubs';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { toast } from '@/store/toasts';
import { Card } from '../common/Card';
import { ChoiceField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { Screen } from '../shell/Screen';
import { ClubFields } from './ClubFields';
import { useRefreshMe } from './queries';

const TYPES = [
  { value: 'club', label: 'Club' },
  { value: 'association', label: 'Association' },
];

export function NewClubPage() {
  const refresh = useRefreshMe();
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
  const type = useWatch({ control, name: 'type' });
  const leave = useLeaveGuard(useFormState({ control }).isDirty);
  const saving = useSubmit(form, async (details) => {
    const club = await api.post<Club>('/clubs', details);
    chooseClub(club.id);
    await refresh();
    toast.good(`${club.name} created`);
    leave(() => router.dismissTo('/'));
  });

  return (
    <Screen
      title="Create a club"
      subtitle="You will be its admin"
      parent="/clubs"
      footer={<SubmitBar label={`Create ${type}`} {...saving} />}
    >
      <Card>
        <ChoiceField
          control={control}
          name="type"
          label="Kind"
          options={TYPES}
          hint="An association groups several clubs."
        />
        <ClubFields control={control} />
      </Card>
    </Screen>
  );
}
