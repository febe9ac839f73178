import accounts from './accounts.json';
import appLock from './appLock.json';
import balance from './balance.json';
import common from './common.json';
import couples from './couples.json';
import dateIdeas from './dateIdeas.json';
import entries from './entries.json';
import feelings from './feelings.json';
import gratitude from './gratitude.json';
import helpRequests from './helpRequests.json';
import history from './history.json';
import home from './home.json';
import logging from './logging.json';
import moments from './moments.json';
import navigation from './navigation.json';
import onboarding from './onboarding.json';
import pacts from './pacts.json';
import privacy from './privacy.json';
import questions from './questions.json';
import reminders from './reminders.json';
import settings from './settings.json';
import stories from './stories.json';
import surpriseCards from './surpriseCards.json';
import thankYous from './thankYous.json';
import todos from './todos.json';
import unreadItems from './unreadItems.json';
import voice from './voice.json';

export const en = {
  accounts,
  appLock,
  balance,
  common,
  couples,
  dateIdeas,
  entries,
  feelings,
  gratitude,
  helpRequests,
  history,
  home,
  logging,
  moments,
  navigation,
  onboarding,
  pacts,
  privacy,
  questions,
  reminders,
  settings,
  stories,
  surpriseCards,
  thankYous,
  todos,
  unreadItems,
  voice,
};
