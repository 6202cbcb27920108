import { create } from 'zustand';

interface Question {
  title: string;
  message: string;
  /** What will be affected, a line each. */
  lines?: string[];
  /** The button that goes ahead, named for what it does. */
  action: string;
  cancel?: string;
  danger?: boolean;
}

export const useQuestion = create<{ asked?: Question & { answer: (yes: boolean) => void } }>(() => ({}));

/** The app's one way to ask "are you sure?". */
export function confirm(question: Question) {
  useQuestion.getState().asked?.answer(false);
  return new Promise<boolean>((resolve) => {
    const answer = (yes: boolean) => {
      useQuestion.setState({ asked: undefined });
      resolve(yes);
    };
    useQuestion.setState({ asked: { ...question, answer } });
  });
}
