import HandHeart from 'lucide-react-native/icons/hand-heart';
import ListTodo from 'lucide-react-native/icons/list-todo';
import PenLine from 'lucide-react-native/icons/pen-line';
import Smile from 'lucide-react-native/icons/smile';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../components';
import { ThankYouSheet } from '../features/thankYous';

export const AddSheet = memo(function AddSheet({ isOpen, onClose, onNavigate }) {
  const { t } = useTranslation('navigation');
  const [isThankYouOpen, setIsThankYouOpen] = useState(false);

  function buildItem(key, icon, tone, onPress) {
    return { icon, tone, onPress, title: t(`add.${key}.title`), subtitle: t(`add.${key}.hint`) };
  }

  const items = [
    buildItem('log', PenLine, 'primary', () => onNavigate('LogEntry')),
    buildItem('feeling', Smile, 'presence', () => onNavigate('ExpressFeeling')),
    buildItem('thankYou', HandHeart, 'partner', () => setIsThankYouOpen(true)),
    buildItem('todo', ListTodo, 'rhythm', () =>
      onNavigate('Plans', { tab: 'todos', isAdding: true }),
    ),
    buildItem('moment', Sparkles, 'care', () => onNavigate('MomentForm')),
  ];

  return (
    <>
      <MenuSheet title={t('add.title')} items={items} isOpen={isOpen} onClose={onClose} />
      <ThankYouSheet isOpen={isThankYouOpen} onClose={() => setIsThankYouOpen(false)} />
    </>
  );
});
