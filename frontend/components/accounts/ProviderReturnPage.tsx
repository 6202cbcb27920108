import { Redirect, router } from 'expo-router';
import { useEffect, useState } from 'react';
import { returnedVisit } from '@/lib/provider';
import { finishVisit } from '@/services/accounts';
import { messageOf } from '@/services/failure';
import { toast } from '@/store/toasts';
import { Skeleton } from '../common/Skeleton';
import { WelcomeFrame } from './WelcomeFrame';

/** Where a browser lands after a provider's page. Every way out replaces the address, which holds the token. */
export function ProviderReturnPage() {
  const [returned] = useState(returnedVisit);

  useEffect(() => {
    if (!returned) return;
    const { visit, answer } = returned;
    const back = () =>
      router.replace({ pathname: '/sign-in', params: visit.next ? { next: visit.next } : {} });
    if (!answer.idToken) return back();
    finishVisit(visit, answer).catch((error) => {
      toast.error(messageOf(error));
      back();
    });
  }, [returned]);

  if (!returned) return <Redirect href="/sign-in" />;
  return (
    <WelcomeFrame
      title="Signing in"
      intro={`Checking with ${returned.visit.provider.name}.`}
      next={returned.visit.next}
    >
      <Skeleton cards={1} />
    </WelcomeFrame>
  );
}
