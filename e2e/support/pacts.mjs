import { callApi, createRecord } from './api.mjs';
import { selectTab } from './page.mjs';

/** Proposes a pact that `account` owns, by default "Bins out" every day at 19:30. */
export function proposePact(account, terms) {
  return createRecord(account, '/pacts', {
    title: 'Bins out',
    ownerUserId: account.user.id,
    weekdays: [1, 2, 3, 4, 5, 6, 7],
    time: '19:30',
    alertLeadMin: 30,
    minutes: 10,
    ...terms,
  });
}

/** Resolves to an active pact that has no unread item. */
export async function createActivePact(proposer, partner, terms) {
  const { id, revision } = await proposePact(proposer, terms);
  const pact = await callApi(partner, 'POST', `/pacts/${id}/agree`, { revision });
  await callApi(proposer, 'POST', '/unread-items/mark-seen', { itemIds: [id] });
  return pact;
}

export async function openPactsTab(openApp, account, options) {
  const page = await openApp(account, options);
  await selectTab(page, 'Plans');
  return page;
}

/** The row of a pact in the section with the heading `sectionTitle`. */
export function findPactRow(page, sectionTitle, title) {
  return page.getByRole('group', { name: sectionTitle }).getByRole('button', { name: title });
}
