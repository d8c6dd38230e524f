import { Platform } from 'react-native';

const isAndroid = Platform.OS === 'android';

interface Request {
  identifier: string;
  content: { title: string; body: string; data: object };
  trigger: { type: string; date: Date; channelId?: string };
}

const fresh = () => ({
  pending: new Map<string, Request>(),
  channels: new Map<string, { importance: number }>(),
  listeners: new Set<(response: object) => void>(),
  lastResponse: null as object | null,
  handler: null as { handleNotification(): Promise<object> } | null,
  /** What the keeper will say to the prompt, and has said. */
  answer: 'granted',
  answered: null as string | null,
});

/** The system's side of expo-notifications. What a phone would lose in silence throws here. */
export const centre = {
  ...fresh(),
  reset: () => void Object.assign(centre, fresh()),
  tap(identifier: string) {
    const request = centre.pending.get(identifier)!;
    const response = { notification: { date: +request.trigger.date, request } };
    centre.lastResponse = response;
    centre.listeners.forEach((listener) => listener(response));
  },
};

// Android 13 has notifications switched off until it is asked, which Expo reports as denied.
const getPermissionsAsync = async () => ({
  status: centre.answered ?? (isAndroid ? 'denied' : 'undetermined'),
});

export const notificationsModule = {
  AndroidImportance: { NONE: 2, HIGH: 6 },
  SchedulableTriggerInputTypes: { DATE: 'date' },
  setNotificationHandler: (handler: typeof centre.handler) => (centre.handler = handler),
  async setNotificationChannelAsync(id: string, channel: { importance: number }) {
    if (!isAndroid) throw new Error('Only Android has channels');
    if (!centre.channels.has(id)) centre.channels.set(id, channel);
    return centre.channels.get(id);
  },
  getPermissionsAsync,
  requestPermissionsAsync() {
    if (!isAndroid || centre.channels.size > 0) centre.answered ??= centre.answer;
    return getPermissionsAsync();
  },
  async scheduleNotificationAsync(request: Request) {
    const { identifier, trigger } = request;
    if (trigger.type !== 'date') throw new Error('Only date triggers work alike on both phones');
    if (+trigger.date <= Date.now()) throw new Error('The date has passed');
    if (isAndroid && !centre.channels.has(trigger.channelId!)) throw new Error('No such channel');
    if (!centre.pending.has(identifier) && centre.pending.size >= (isAndroid ? 500 : 64)) {
      throw new Error('Too many pending requests');
    }
    centre.pending.set(identifier, request);
    return identifier;
  },
  cancelScheduledNotificationAsync: async (id: string) => void centre.pending.delete(id),
  getAllScheduledNotificationsAsync: async () => [...centre.pending.values()],
  getLastNotificationResponse: () => centre.lastResponse,
  clearLastNotificationResponse: () => (centre.lastResponse = null),
  addNotificationResponseReceivedListener(listener: (response: object) => void) {
    centre.listeners.add(listener);
    return { remove: () => centre.listeners.delete(listener) };
  },
};
