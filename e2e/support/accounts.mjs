import { generateEmail, PASSWORD } from './api.mjs';
import { findButton, findField } from './page.mjs';

export async function signUpByEmail(page) {
  await findButton(page, 'Continue with email').click();
  await findField(page, 'Email').fill(generateEmail());
  await findField(page, 'Password').fill(PASSWORD);
  await findButton(page, 'Create account').click();
}

export async function signInWithProvider(page, providerName, email) {
  await findButton(page, `Continue with ${providerName}`).click();
  await findField(page, 'Provider email').fill(email);
  await findButton(page, 'Allow').click();
}

export async function completeProfile(page, name) {
  await findField(page, 'Your name').fill(name);
  await findButton(page, 'Continue').click();
}

/** Creates an invite on the Pair screen, and resolves to the code that it displays. */
export async function createInvite(page) {
  await findButton(page, 'Create an invite').click();
  return page.getByRole('img', { name: /^Your invite code/ }).textContent();
}
