import { accountRoutes, signedOutRoutes } from '../features/accounts';
import { balanceRoutes } from '../features/balance';
import { connectRoutes } from '../features/connect';
import { coupleRoutes } from '../features/couples';
import { dateIdeaRoutes } from '../features/dateIdeas';
import { feelingRoutes } from '../features/feelings';
import { gratitudeRoutes } from '../features/gratitude';
import { helpRequestRoutes } from '../features/helpRequests';
import { historyRoutes } from '../features/history';
import { homeRoutes } from '../features/home';
import { loggingRoutes } from '../features/logging';
import { momentRoutes } from '../features/moments';
import { pactRoutes } from '../features/pacts';
import { planRoutes } from '../features/plans';
import { privacyRoutes } from '../features/privacy';
import { questionRoutes } from '../features/questions';
import { reminderRoutes } from '../features/reminders';
import { settingsRoutes } from '../features/settings';
import { storyRoutes } from '../features/stories';
import { surpriseCardRoutes } from '../features/surpriseCards';
import { thankYouRoutes } from '../features/thankYous';
import { todoRoutes } from '../features/todos';

/**
 * @typedef {object} Route
 * @property {string} name
 * @property {import('react').ComponentType} component
 * @property {string} [path] The deep link path.
 * @property {'root' | 'tab' | 'page' | 'detail' | 'form'} presentation
 *   root: no navigation button. tab: menu button and floating bar; it stays mounted.
 *   page: back button and floating bar. detail: back button.
 *   form: close button; going back never returns to it.
 * @property {boolean} [isPreloaded] Keeps a fresh instance of a page mounted, ready to open.
 * @property {string} [parentTab] The floating bar item that a page highlights.
 */

export { signedOutRoutes };

/** @type {Route[]} The first route is where going back ends. */
export const signedInRoutes = [
  ...homeRoutes,
  ...accountRoutes,
  ...balanceRoutes,
  ...connectRoutes,
  ...coupleRoutes,
  ...dateIdeaRoutes,
  ...feelingRoutes,
  ...gratitudeRoutes,
  ...helpRequestRoutes,
  ...historyRoutes,
  ...loggingRoutes,
  ...momentRoutes,
  ...pactRoutes,
  ...planRoutes,
  ...privacyRoutes,
  ...questionRoutes,
  ...reminderRoutes,
  ...settingsRoutes,
  ...storyRoutes,
  ...surpriseCardRoutes,
  ...thankYouRoutes,
  ...todoRoutes,
];

export function hasFloatingBar(route) {
  return route.presentation === 'tab' || route.presentation === 'page';
}
