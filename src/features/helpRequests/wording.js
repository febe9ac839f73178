import { translate } from '../../i18n';
import { capitalizeText, formatMinuteCount } from '../../i18n/formatters';
import { isOpenRequest } from './requestState';

const MAX_SPOKEN_MINUTES = 90;

function translateKey(key, values) {
  return translate(`helpRequests:${key}`, values);
}

function formatEstimate(minutes) {
  if (minutes % 60 === 0) return translateKey('estimate.hours', { count: minutes / 60 });
  if (minutes <= MAX_SPOKEN_MINUTES) return translateKey('estimate.minutes', { count: minutes });
  return translateKey('estimate.mixed', { duration: formatMinuteCount(minutes) });
}

/** The group of strings for asking or for offering. */
export function getModeKey(isOffer) {
  return isOffer ? 'offer' : 'ask';
}

/** "Could you cook dinner tonight? About 40 minutes." A task without a `phrase` is kept whole. */
export function formatRequestSentence({ task, phrase, minutes, window, isOffer }) {
  return translateKey(`${getModeKey(isOffer)}.${phrase ? 'sentence' : 'statement'}`, {
    phrase,
    task: capitalizeText(/[.!?…]$/.test(task) ? task : `${task}.`),
    when: translateKey(`windowPhrases.${window}`),
    estimate: minutes ? formatEstimate(minutes) : '',
  }).trim();
}

export function formatRequestTitle({ task, phrase }) {
  return capitalizeText(phrase || task);
}

/** "Tonight · 40 min", or only the duration once the request is no longer open. */
export function formatRequestDetail(request) {
  const duration = formatMinuteCount(request.minutes);
  if (!isOpenRequest(request)) return duration;
  return `${translateKey(`windows.${request.window}`)} · ${duration}`;
}

function getStatusKey({ state, isPostponed, isOffer }) {
  if (state !== 'accepted') return state;
  if (isPostponed) return 'postponed';
  return isOffer ? 'offered' : 'accepted';
}

export function formatRequestStatus(request, partnerName) {
  return translateKey(`status.${request.role}.${getStatusKey(request)}`, {
    name: partnerName,
    when: translateKey(`windowPhrases.${request.window}`),
  });
}
