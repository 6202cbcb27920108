import { zodResolver } from '@hookform/resolvers/zod';
import { useMutation } from '@tanstack/react-query';
import { useForm } from 'react-hook-form';
import { CODE_DIGITS, codeEntry } from '@bowls/domain/notices';
import { useMe } from '@/hooks/useMe';
import { useSubmit } from '@/hooks/useSubmit';
import { api } from '@/services/api';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { Sheet } from '../common/Sheet';
import { Text } from '../common/Text';
import { TextField } from '../forms/fields';
import { useSettingsWrites } from './useNoticeSettings';

export const sendAddressCode = () => api.post('/me/email/code');

interface Props {
  onConfirmed: () => void;
  onClose: () => void;
}

/** Takes the code that `sendAddressCode` has just sent. */
export function ConfirmAddressSheet({ onConfirmed, onClose }: Props) {
  const email = useMe().data?.email ?? 'your address';
  const { confirmAddress } = useSettingsWrites();
  const form = useForm({ resolver: zodResolver(codeEntry), defaultValues: { code: '' } });
  const { submit, busy, problem } = useSubmit(form, ({ code }) => confirmAddress(code).then(onConfirmed));
  const resend = useMutation({ mutationFn: sendAddressCode });

  return (
    <Sheet
      title="Confirm your email address"
      onClose={onClose}
      footer={
        <>
          <Button label="Confirm" onPress={submit} busy={busy} />
          <Button kind="link" label="Send a new code" onPress={resend.mutate} busy={resend.isPending} />
        </>
      }
    >
      <Text>
        We have sent a {CODE_DIGITS}-digit code to <Text variant="strong">{email}</Text>. If you can’t see it,
        look in your junk mail.
      </Text>
      <TextField
        control={form.control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        onSubmitEditing={submit}
      />
      <Banner message={problem ?? resend.error?.message} />
      {resend.isSuccess && <Banner tone="good" message="A new code is on its way." />}
    </Sheet>
  );
}
