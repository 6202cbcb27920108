import { zodResolver } from '@hookform/resolvers/zod';
import { router } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { type Club, clubDetails } from '@bowls/domain/clubs';
import { capitalised } from '@bowls/domain/common';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useSubmit } from '@/hooks/useSubmit';
import { goBack } from '@/lib/navigation';
import { api } from '@/services/api';
import { confirm } from '@/store/confirm';
import { toast } from '@/store/toasts';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { SubmitBar } from '../forms/SubmitBar';
import { ClubGate } from '../shell/ClubGate';
import { Screen } from '../shell/Screen';
import { ClubFields } from './ClubFields';
import { useClubAction, useRefreshMe } from './queries';

export function ClubDetailsPage() {
  return (
    <ClubGate title="Club details" parent="/settings" adminOnly>
      {(club) => <Details key={club.id} club={club} />}
    </ClubGate>
  );
}

function Details({ club: { id, name, type, town, timeZone } }: { club: Club }) {
  const refresh = useRefreshMe();
  // Another admin's change shows in the boxes that have not been touched, and so is not saved over.
  const form = useForm({
    resolver: zodResolver(clubDetails),
    values: { name, town, timeZone },
    resetOptions: { keepDirtyValues: true },
  });
  const leave = useLeaveGuard(useFormState({ control: form.control }).isDirty);

  const saving = useSubmit(form, async (details) => {
    await api.put(`/clubs/${id}`, details);
    await refresh();
    toast.good('Details saved');
    leave(() => goBack('/settings'));
  });

  const deleting = useClubAction(async () => {
    const agreed = await confirm({
      title: `Delete ${name}?`,
      message:
        'Members will no longer see it, or anything in it. Its admins can restore it from Clubs, in Settings.',
      action: 'Delete',
      danger: true,
    });
    if (!agreed) return;
    await api.delete(`/clubs/${id}`);
    leave(() => router.replace('/clubs'));
    toast.good(`${name} deleted`);
  });

  return (
    <Screen
      title={`${capitalised(type)} details`}
      subtitle={name}
      parent="/settings"
      footer={<SubmitBar label="Save" {...saving} />}
    >
      <Card>
        <ClubFields control={form.control} />
      </Card>
      <Button
        kind="danger"
        icon="delete"
        label={`Delete ${type}`}
        onPress={deleting.run}
        busy={deleting.busy}
      />
    </Screen>
  );
}
