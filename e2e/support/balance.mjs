import { createCouple, createEntry, createRecord } from './api.mjs';

/** Resolves to `{ alex, sam }`, who have logged the given minutes this week. */
export async function createCoupleWithMinutes({ alexMinutes, samMinutes, ...coupleOptions }) {
  const { alex, sam } = await createCouple(coupleOptions);
  if (alexMinutes) await createEntry(alex, { title: 'Cleaned the kitchen', minutes: alexMinutes });
  if (samMinutes) await createEntry(sam, { title: 'Renewed the insurance', minutes: samMinutes });
  return { alex, sam };
}

export function createHelpRequest(account, fields) {
  const defaults = { task: 'Cook dinner', minutes: 40, window: 'tonight' };
  return createRecord(account, '/help-requests', { ...defaults, ...fields });
}
