import { zodResolver } from '@hookform/resolvers/zod';
import { router, useLocalSearchParams } from 'expo-router';
import { useForm } from 'react-hook-form';
import { registration } from '@bowls/domain/accounts';
import { LIMITS } from '@bowls/domain/common';
import { useSubmit } from '@/hooks/useSubmit';
import { register } from '@/services/accounts';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';
import { EMAIL_INPUT, PasswordField, TextField } from '../forms/fields';
import { WelcomeFrame } from './WelcomeFrame';

export function RegisterPage() {
  const params = useLocalSearchParams<{ next?: string }>();
  const form = useForm({
    resolver: zodResolver(registration),
    defaultValues: { displayName: '', email: '', password: '' },
  });
  const { submit, busy, problem } = useSubmit(form, register);
  return (
    <WelcomeFrame
      title="Create an account"
      intro="Other members see your name, but never your email address."
    >
      <TextField
        control={form.control}
        name="displayName"
        label="Your name"
        autoComplete="name"
        autoCapitalize="words"
      />
      <TextField control={form.control} name="email" label="Email address" {...EMAIL_INPUT} />
      <PasswordField
        control={form.control}
        name="password"
        label="Password"
        hint={`At least ${LIMITS.passwordMin} characters. A few words together work well.`}
        autoComplete="new-password"
        onSubmitEditing={submit}
      />
      <Banner message={problem} />
      <Button label="Create account" onPress={submit} busy={busy} />
      <Button
        kind="link"
        label="I already have an account"
        onPress={() => router.replace({ pathname: '/sign-in', params })}
      />
    </WelcomeFrame>
  );
}
