// expo-task-manager and expo-background-task. A registration outlasts the app, as on a phone.
const defined = new Map();
const registered = new Set();

export const taskManager = { defineTask: (name, run) => defined.set(name, run) };

export const backgroundTask = {
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  async registerTaskAsync(name) {
    if (!defined.has(name)) throw new Error(`Task '${name}' is not defined.`);
    registered.add(name);
  },
};

/** What the system does when it sees fit. Gives each task's result. */
export const runBackgroundTasks = () =>
  Promise.all([...registered].map((name) => defined.get(name)({})));
