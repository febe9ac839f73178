/**
 * Resolves to whether a permission is granted, and requests it only if it is not. On Android even
 * a request for a granted permission can pause the activity, which engages the app lock.
 */
export async function ensurePermission({ getPermission, requestPermission }) {
  return (await getPermission()).granted || (await requestPermission()).granted;
}
