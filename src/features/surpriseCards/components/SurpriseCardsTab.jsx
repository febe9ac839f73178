import { useNavigation } from '@react-navigation/native';
import PenLine from 'lucide-react-native/icons/pen-line';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  OfflineNotice,
  QueryStateView,
  RecordList,
  ScrollContent,
  StateMessage,
} from '../../../components';
import { formatShortName } from '../../../i18n/formatters';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { useCards } from '../api';
import { useUnseenOpening } from '../useUnseenOpening';
import { CardsIllustration } from './CardsIllustration';
import { CardsSoloPrompt } from './CardsSoloPrompt';
import { CollectionTile } from './CollectionTile';
import { SealedCards } from './SealedCards';

function SealedSection({ cards, partnerName }) {
  const { t } = useTranslation('surpriseCards');
  const navigation = useNavigation();
  const writeAction = {
    label: t('write'),
    icon: PenLine,
    onPress: () => navigation.navigate('SurpriseCardForm'),
  };
  if (cards.length === 0) {
    return (
      <StateMessage
        illustration={<CardsIllustration />}
        title={t('intro.title', { name: partnerName })}
        message={t('intro.message')}
        action={writeAction}
      />
    );
  }
  return (
    <>
      <SealedCards cards={cards} />
      <Button variant="tonal" {...writeAction} />
    </>
  );
}

function CardList({ partnerName }) {
  const { t } = useTranslation('surpriseCards');
  const sealedQuery = useCards('sealed');
  const revealedQuery = useCards('revealed');
  const revealedCards = revealedQuery.data ?? [];
  useUnseenOpening(revealedCards);

  const unloadedQuery = [sealedQuery, revealedQuery].find((query) => !query.data);
  if (unloadedQuery) {
    const refetch = () => Promise.all([sealedQuery.refetch(), revealedQuery.refetch()]);
    return (
      <ScrollContent>
        <QueryStateView query={{ ...unloadedQuery, refetch }} />
      </ScrollContent>
    );
  }

  const header = (
    <>
      <OfflineNotice message={t('offline')} />
      <SealedSection cards={sealedQuery.data} partnerName={partnerName} />
      {revealedCards.length > 0 && (
        <AppText role="heading" variant="title" style={styles.collectionHeading}>
          {t('collection')}
        </AppText>
      )}
    </>
  );
  return (
    <RecordList
      query={revealedQuery}
      records={revealedCards}
      numColumns={2}
      renderItem={({ item, index }) => (
        <CollectionTile card={item} isLeftColumn={index % 2 === 0} />
      )}
      header={header}
    />
  );
}

export function SurpriseCardsTab() {
  const { partner } = useCurrentUser();
  if (partner) return <CardList partnerName={formatShortName(partner.displayName)} />;
  return (
    <ScrollContent>
      <CardsSoloPrompt />
    </ScrollContent>
  );
}

const styles = StyleSheet.create({
  collectionHeading: { marginTop: spacing.md },
});
