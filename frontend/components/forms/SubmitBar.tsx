import type { useSubmit } from '@/hooks/useSubmit';
import { Banner } from '../common/Banner';
import { Button } from '../common/Button';

type Props = ReturnType<typeof useSubmit> & { label: string; kind?: 'main' | 'danger' };

/** A form's main button, under whatever stopped its last save. Spread `useSubmit`'s result into it. */
export function SubmitBar({ submit, problem, ...button }: Props) {
  return (
    <>
      <Banner message={problem} />
      <Button onPress={submit} {...button} />
    </>
  );
}
