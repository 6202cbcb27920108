import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';
import { collectMissed } from '@/services/push/collectMissed';
import { refreshReminders } from '@/services/reminders/background';

const TASK = 'collect-missed-notices';
// The least that either system allows. Left unsaid, it would be twelve hours.
const EVERY_MINUTES = 15;

// Here and not in a screen: the system may start the app for this alone, and then draws nothing.
defineTask(TASK, () =>
  collectMissed()
    .finally(refreshReminders)
    .then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
);

export const collectInBackground = () => registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES });
