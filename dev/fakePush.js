import { randomUUID } from 'expo-crypto';

/**
 * The preview's push service. Tests and the browser console reach it as `window.fakePush`:
 *
 *     fakePush.sendPush({ title: 'Sam', body: 'Added a moment', data: { kind: 'moment' } });
 */
export function createFakePush(deliverNotification) {
  const token = `preview-${randomUUID()}`;
  const sentPushes = [];
  return {
    sentPushes,

    getPushToken: async () => ({ token, platform: 'android' }),

    sendPush(push) {
      sentPushes.push(push);
      deliverNotification({ id: randomUUID(), ...push });
    },
  };
}
