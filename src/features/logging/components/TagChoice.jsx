import ChevronDown from 'lucide-react-native/icons/chevron-down';
import HeartHandshake from 'lucide-react-native/icons/heart-handshake';
import Repeat from 'lucide-react-native/icons/repeat';
import Users from 'lucide-react-native/icons/users';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MenuSheet } from '../../../components';
import { TAGS } from '../../entries';
import { PillField } from './PillField';

const TAG_ICONS = { rhythm: Repeat, care: Users, presence: HeartHandshake };

export function TagChoice({ tag, isSuggested, onChange }) {
  const { t } = useTranslation('logging');
  const [isMenuOpen, setIsMenuOpen] = useState(false);
  const tagName = t(`entries:tags.${tag}`);

  return (
    <>
      <PillField
        aria-label={t('card.changeTag', { tagName })}
        label={t(isSuggested ? 'card.suggestedTag' : 'card.tag')}
        valueLabel={tagName}
        tone={tag}
        icon={ChevronDown}
        onPress={() => setIsMenuOpen(true)}
      />
      <MenuSheet
        title={t('card.tag')}
        isOpen={isMenuOpen}
        onClose={() => setIsMenuOpen(false)}
        items={TAGS.map((value) => ({
          icon: TAG_ICONS[value],
          tone: value,
          title: t(`entries:tags.${value}`),
          subtitle: t(`tagHints.${value}`),
          onPress: () => onChange(value),
        }))}
      />
    </>
  );
}
