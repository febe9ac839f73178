import { randomUUID } from 'node:crypto';
import { DAY_DURATION_MS } from '../src/calendar/dates';
import { COUPLE_ID, PARTNER_ID, USER_ID } from './records';

export function buildHelpRequest(fields) {
  return {
    id: randomUUID(),
    coupleId: COUPLE_ID,
    fromUserId: USER_ID,
    toUserId: PARTNER_ID,
    task: 'Cook dinner',
    phrase: 'cook dinner',
    minutes: 40,
    area: 'chores',
    tag: 'rhythm',
    icon: 'cooking',
    window: 'tonight',
    status: 'sent',
    isOffer: false,
    isPostponed: false,
    wasReachableByPush: true,
    createdAt: new Date().toISOString(),
    expiresAt: new Date(Date.now() + DAY_DURATION_MS).toISOString(),
    acceptedAt: null,
    respondedAt: null,
    completedAt: null,
    entryId: null,
    ...fields,
  };
}
