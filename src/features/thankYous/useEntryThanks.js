import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useThankedEntries } from './api';
import { useThankYouWrites } from './useThankYouWrites';

/** Returns `getHeartProps(entry)`: the props of the HeartButton for an entry of `weekKey`. */
export function useEntryThanks(weekKey) {
  const { t } = useTranslation('thankYous');
  const navigation = useNavigation();
  const { sendThankYou } = useThankYouWrites();
  const thankYous = useThankedEntries(weekKey);

  return function getHeartProps(entry) {
    const thankYou = thankYous.find(({ entryId }) => entryId === entry.id);
    const title = entry.title ?? t('entries:hiddenTitle');
    return {
      isFilled: Boolean(thankYou),
      label: t(thankYou ? 'heart.open' : 'heart.send', { title }),
      onPress: thankYou
        ? () => navigation.navigate('ThankYou', { thankYouId: thankYou.id })
        : () => sendThankYou({ entry }),
    };
  };
}
