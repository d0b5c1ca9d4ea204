import { BackgroundTaskResult, registerTaskAsync, unregisterTaskAsync } from "expo-background-task";
import { defineTask } from "expo-task-manager";

// The system remembers a task by its name, across updates of the app.
const TASK = "send-records";
// The least that Android allows.
const EVERY_MINUTES = 15;

export const backgroundWork = {
  /** To be called as the bundle loads: the system may start the app for this alone, with no screen. */
  define(work) {
    defineTask(TASK, async () => {
      await work();
      return BackgroundTaskResult.Success;
    });
  },

  /** While it is wanted, the system runs it now and then, when there is a network. */
  want: (isWanted) =>
    isWanted
      ? registerTaskAsync(TASK, { minimumInterval: EVERY_MINUTES })
      : unregisterTaskAsync(TASK),
};
