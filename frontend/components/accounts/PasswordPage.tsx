import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { passwordChange } from '@bowls/domain/accounts';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { goBack } from '@/lib/navigation';
import { api } from '@/services/api';
import { toast } from '@/store/toasts';
import { Card } from '../common/Card';
import { Text } from '../common/Text';
import { PasswordField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { Screen } from '../shell/Screen';
import { NewPasswordField } from './NewPasswordField';

export function PasswordPage() {
  const hasPassword = useMe().data?.hasPassword ?? true;
  const form = useForm({
    resolver: zodResolver(passwordChange),
    defaultValues: { currentPassword: '', password: '' },
  });
  const saving = useSubmit(form, async (change) => {
    await api.put('/me/password', change);
    toast.good('Password saved');
    goBack('/settings/account');
  });
  return (
    <Screen
      title={hasPassword ? 'Change password' : 'Add a password'}
      parent="/settings/account"
      footer={<SubmitBar label="Save password" {...saving} />}
    >
      <Card>
        {hasPassword && (
          <PasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
          />
        )}
        <NewPasswordField control={form.control} label="New password" onSubmit={saving.submit} />
        <Text color="quiet">Your other devices will be signed out.</Text>
      </Card>
    </Screen>
  );
}
