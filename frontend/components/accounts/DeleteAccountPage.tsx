import { zodResolver } from '@hookform/resolvers/zod';
import { useForm } from 'react-hook-form';
import { ownerProof } from '@bowls/domain/accounts';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { signOut } from '@/services/accounts';
import { api } from '@/services/api';
import { confirm } from '@/store/confirm';
import { toast } from '@/store/toasts';
import { Card } from '../common/Card';
import { ListRow } from '../common/ListRow';
import { PasswordField } from '../forms/fields';
import { SubmitBar } from '../forms/SubmitBar';
import { Screen } from '../shell/Screen';

export function DeleteAccountPage() {
  const hasPassword = useMe().data?.hasPassword ?? true;
  const form = useForm({ resolver: zodResolver(ownerProof), defaultValues: { currentPassword: '' } });
  const deleting = useSubmit(form, async (proof) => {
    const question = { title: 'Delete your account?', message: "This can't be undone." };
    if (!(await confirm({ ...question, action: 'Delete for good', danger: true }))) return;
    await api.post('/me/delete', proof);
    await signOut();
    toast.good('Your account has been deleted');
  });
  return (
    <Screen
      title="Delete my account"
      parent="/settings/account"
      footer={<SubmitBar kind="danger" label="Delete account" {...deleting} />}
    >
      <Card flush>
        <ListRow
          icon="person-remove"
          title="What goes"
          detail="Your name, email address, password and follows, and this device's reminders and archive."
        />
        <ListRow
          icon="emoji-events"
          title="What stays"
          detail="Your clubs' draws, results and sent scorecards, with the players' names and signatures on them."
        />
      </Card>
      {hasPassword && (
        <Card>
          <PasswordField
            control={form.control}
            name="currentPassword"
            label="Current password"
            autoComplete="current-password"
          />
        </Card>
      )}
    </Screen>
  );
}
