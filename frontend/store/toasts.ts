import type { Href } from 'expo-router';
import { create } from 'zustand';
import type { Tone } from '@/components/theme/colors';

export interface Toast {
  id: number;
  tone: Tone;
  message: string;
  title?: string;
  link?: Href;
  /** Called when the link is followed. */
  onOpen?: () => void;
}

const MOST_SHOWN = 3;
let lastId = 0;

export const useToasts = create<{ toasts: Toast[] }>(() => ({ toasts: [] }));

const show = (tone: Tone) => (message: string, more?: Pick<Toast, 'title' | 'link' | 'onOpen'>) =>
  useToasts.setState(({ toasts }) => {
    // Each confirmation replaces the last, so that a run of saves does not bury the screen.
    const kept = toasts.filter((old) => !(tone === 'good' && old.tone === 'good'));
    return { toasts: [...kept, { id: ++lastId, tone, message, ...more }].slice(-MOST_SHOWN) };
  });

export const toast = {
  good: show('good'),
  plain: show('plain'),
  warning: show('warning'),
  error: show('error'),
};

export const dismissToast = (id: number) =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter((shown) => shown.id !== id) }));

/** One member's news is not left on show for the next. */
export const dismissNoticeToasts = () =>
  useToasts.setState(({ toasts }) => ({ toasts: toasts.filter(({ link }) => !link) }));
