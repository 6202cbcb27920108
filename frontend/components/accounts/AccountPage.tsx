import { zodResolver } from '@hookform/resolvers/zod';
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useForm, useFormState } from 'react-hook-form';
import { type User, profile } from '@bowls/domain/accounts';
import { useLeaveGuard } from '@/hooks/useLeaveGuard';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { toast } from '@/store/toasts';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { Loaded } from '../common/Loaded';
import { TextField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { Screen } from '../shell/Screen';

export function AccountPage() {
  return (
    <Screen title="Your account" parent="/settings">
      <Loaded query={useMe()}>
        {(me) => (
          <>
            <NameForm me={me} />
            <Card flush>
              <ListRow icon="alternate-email" title={me.email} detail="Nobody else sees your address" />
              <ListRow
                icon="password"
                title={me.hasPassword ? 'Change password' : 'Add a password'}
                onPress={() => router.push('/settings/password')}
              />
              <ListRow
                danger
                icon="person-remove"
                title="Delete my account"
                onPress={() => router.push('/settings/delete-account')}
              />
            </Card>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

function NameForm({ me: { displayName } }: { me: User }) {
  const client = useQueryClient();
  const form = useForm({ resolver: zodResolver(profile), defaultValues: { displayName } });
  useLeaveGuard(useFormState({ control: form.control }).isDirty);
  const saving = useSubmit(form, async (values) => {
    client.setQueryData(['me'], await api.put<User>('/me', values));
    form.reset(values);
    toast.good('Name saved');
  });
  return (
    <Card>
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
        onSubmitEditing={saving.submit}
      />
      <SubmitBar label="Save name" {...saving} />
    </Card>
  );
}
