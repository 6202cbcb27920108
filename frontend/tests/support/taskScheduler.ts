// Stands in for the native side of expo-background-task and expo-task-manager.
const mockScheduler = {
  /** Each task's options, by name. */
  registered: new Map(),
  finish: (_result) => {},
  /** Wakes the app as the system would, and gives the task's result. */
  run: () =>
    new Promise((finish) => {
      mockScheduler.finish = finish;
      const [taskName] = mockScheduler.registered.keys();
      const { DeviceEventEmitter } = jest.requireActual('react-native');
      DeviceEventEmitter.emit('runTask', { executionInfo: { taskName, eventId: 'event' } });
    }),
};
export const scheduler = mockScheduler;

jest.mock('expo-background-task/build/ExpoBackgroundTaskModule', () => ({
  getStatusAsync: async () => 2,
  registerTaskAsync: async (name, options) => void mockScheduler.registered.set(name, options),
}));

jest.mock('expo-task-manager/build/ExpoTaskManager', () => ({
  EVENT_NAME: 'runTask',
  addListener() {},
  removeListeners() {},
  isTaskRegisteredAsync: async (name) => mockScheduler.registered.has(name),
  notifyTaskFinishedAsync: async (_name, { result }) => mockScheduler.finish(result),
}));
