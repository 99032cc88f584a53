const [RESTRICTED, AVAILABLE] = [1, 2];
const SUCCESS = 1;

/** expo-task-manager listens once, as it loads, for every phone that a test file plugs in. */
let runTask = null;

/** The native sides of expo-background-task and expo-task-manager. */
export class FakeWakes {
  /** False on a simulator. */
  hasScheduler = true;
  /** Options by task name. They outlive a kill and a reboot. */
  tasks = new Map();
  registrations = 0;
  events = 0;
  unfinished = new Map();

  get isScheduled() {
    return this.tasks.size > 0;
  }

  /** Resolves when the task is over, with whether it succeeded. Null if none is registered. */
  async wake() {
    const [taskName] = this.tasks.keys();
    if (!taskName) return null;
    const eventId = String(++this.events);
    const result = await new Promise((resolve) => {
      this.unfinished.set(eventId, resolve);
      runTask({ data: {}, error: null, executionInfo: { eventId, taskName } });
    });
    return result === SUCCESS;
  }

  requireScheduler() {
    if (!this.hasScheduler) throw new Error('BackgroundTasksRestricted');
  }

  scheduler = {
    getStatusAsync: async () => (this.hasScheduler ? AVAILABLE : RESTRICTED),
    registerTaskAsync: async (name, options) => {
      this.requireScheduler();
      this.registrations++;
      this.tasks.set(name, options);
    },
    unregisterTaskAsync: async (name) => {
      this.requireScheduler();
      await this.taskManager.unregisterTaskAsync(name);
    },
  };

  taskManager = {
    __expo_module_name__: 'ExpoTaskManager',
    EVENT_NAME: 'TaskManager.executeTask',
    addListener: (_name, listener) => (runTask = listener),
    isTaskRegisteredAsync: async (name) => this.tasks.has(name),
    unregisterTaskAsync: async (name) => {
      if (!this.tasks.delete(name)) throw new Error('TaskNotFoundException');
    },
    notifyTaskFinishedAsync: async (_name, { eventId, result }) => {
      this.unfinished.get(eventId)(result);
      this.unfinished.delete(eventId);
    },
  };
}
