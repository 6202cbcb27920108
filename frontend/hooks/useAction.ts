import { useMutation } from '@tanstack/react-query';
import { messageOf } from '@/services/failure';
import { toast } from '@/store/toasts';

/** For a button that does something without a form: a failure becomes a toast. */
export function useAction<Input = void>(action: (input: Input) => Promise<unknown>) {
  const { mutate, isPending } = useMutation({
    mutationFn: action,
    onError: (error) => toast.error(messageOf(error)),
  });
  return { run: mutate, busy: isPending };
}
