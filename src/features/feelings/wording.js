import { DAY_DURATION_MS } from '../../calendar/dates';
import { translate } from '../../i18n';
import { getPartnerName } from '../../session';

/** "Sam is feeling tired", or "Sam felt tired" once the feeling is a day old at `time`. */
export function formatFeelingHeadline(feeling, viewer, time) {
  const author = feeling.userId === viewer.id ? 'own' : 'partner';
  const tense = time - Date.parse(feeling.createdAt) < DAY_DURATION_MS ? 'present' : 'past';
  return translate(`feelings:headlines.${author}.${tense}`, {
    name: getPartnerName(viewer),
    emotion: translate(`feelings:emotions.${feeling.emotion}.adjective`),
  });
}

function translateList(key) {
  return translate(`feelings:${key}`, { returnObjects: true });
}

/** Three one-tap replies, best first. Those that answer `need` replace the emotion's first ones. */
export function listQuickReplies({ emotion, need }) {
  const needReplies = need ? translateList(`repliesByNeed.${need}`) : [];
  const emotionReplies = translateList(`repliesByEmotion.${emotion}`);
  return [...needReplies, ...emotionReplies.slice(needReplies.length)];
}
