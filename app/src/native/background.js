import { BackgroundTaskResult, registerTaskAsync } from 'expo-background-task';
import { defineTask } from 'expo-task-manager';

const TASK = 'send-waiting-work';
// Both systems take this as a wish, and run the task only with a network.
const MINUTES_APART = 15;

/**
 * Has the system call `work` now and then while the app is in the background. Call it as the bundle
 * loads, since Android may start the bundle for the task alone, with no screen.
 */
export function runInBackground(work) {
  defineTask(TASK, () =>
    work().then(
      () => BackgroundTaskResult.Success,
      () => BackgroundTaskResult.Failed,
    ),
  );
  // Where the system refuses, work is still sent whenever the app is open.
  return registerTaskAsync(TASK, { minimumInterval: MINUTES_APART }).catch(() => {});
}
