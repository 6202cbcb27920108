// Stands in for the native side of expo-notifications. The library's own JavaScript still runs above it.
const mockCentre = {
  /** What the system says now, and what the member will say to its prompt. */
  permission: 'granted',
  answer: 'granted',
  prompts: 0,
  channels: new Map(),
  /** By identifier: `{ identifier, content, trigger }`, with the trigger as the native side receives it. */
  pending: new Map(),
  /** Those that were to be shown at once. */
  shown: [],
  lastTap: null,
  tap(request) {
    mockCentre.lastTap = { notification: { request } };
    const { DeviceEventEmitter } = jest.requireActual('react-native');
    DeviceEventEmitter.emit('onDidReceiveNotificationResponse', mockCentre.lastTap);
  },
};
export const centre = mockCentre;

beforeEach(() => {
  Object.assign(centre, { permission: 'granted', answer: 'granted', prompts: 0, shown: [], lastTap: null });
  centre.pending.clear();
});

// jest-expo would otherwise pass for Expo Go.
jest.mock('expo/src/environment/ExpoGo', () => ({ isRunningInExpoGo: jest.fn(() => false) }));
jest.mock('expo-notifications/build/DevicePushTokenAutoRegistration.fx', () => ({}));
jest.mock('expo-notifications/build/NotificationChannelGroupManager', () => ({}));
jest.mock('expo-notifications/build/TopicSubscriptionModule', () => ({}));

jest.mock('expo-notifications/build/NotificationPermissionsModule', () => {
  const isAndroid = jest.requireActual('react-native').Platform.OS === 'android';
  async function getPermissionsAsync() {
    const { permission } = mockCentre;
    const status = isAndroid && permission === 'undetermined' ? 'denied' : permission;
    const canAskAgain = permission !== 'denied' || (isAndroid && mockCentre.prompts === 1);
    return { status, granted: status === 'granted', canAskAgain };
  }
  return {
    getPermissionsAsync,
    requestPermissionsAsync() {
      if (mockCentre.permission === 'undetermined')
        Object.assign(mockCentre, { permission: mockCentre.answer, prompts: mockCentre.prompts + 1 });
      return getPermissionsAsync();
    },
  };
});

jest.mock('expo-notifications/build/NotificationChannelManager', () => ({
  setNotificationChannelAsync: async (id, channel) => void mockCentre.channels.set(id, channel),
}));

jest.mock('expo-notifications/build/NotificationScheduler', () => ({
  async scheduleNotificationAsync(identifier, content, trigger) {
    const request = { identifier, content, trigger };
    if (trigger === null || trigger.type === 'channel') mockCentre.shown.push(request);
    else mockCentre.pending.set(identifier, request);
    return identifier;
  },
  getAllScheduledNotificationsAsync: async () => [...mockCentre.pending.values()],
  cancelScheduledNotificationAsync: async (identifier) => void mockCentre.pending.delete(identifier),
  cancelAllScheduledNotificationsAsync: async () => mockCentre.pending.clear(),
}));

jest.mock('expo-notifications/build/NotificationsEmitterModule', () => ({
  addListener() {},
  removeListeners() {},
  getLastNotificationResponse: () => mockCentre.lastTap,
  clearLastNotificationResponse: () => void (mockCentre.lastTap = null),
}));
