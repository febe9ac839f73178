import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Card,
  EnterTransition,
  SyncStatusLabel,
  useIsShortScreen,
} from '../../../components';
import { formatQuote } from '../../../i18n/formatters';
import { spacing } from '../../../theme';
import { AnimatedCharacter } from '../characters/AnimatedCharacter';
import { useFeelingHeadline } from '../useFeelingHeadline';
import { IntensityCaption } from './IntensityCaption';
import { NeedBadge } from './NeedBadge';
import { ReplyBubble } from './ReplyBubble';

/** The character, headline, note, need and reply, for either partner. `children` follow them. */
export function FeelingDetails({ feeling, children }) {
  const isShortScreen = useIsShortScreen();
  const headline = useFeelingHeadline(feeling);
  return (
    <View style={styles.details}>
      <View style={styles.summary}>
        <AnimatedCharacter emotion={feeling.emotion} size={isShortScreen ? 84 : 184} />
        <AppText role="heading" variant={isShortScreen ? 'title' : 'headline'} align="center">
          {headline}
        </AppText>
        <IntensityCaption feeling={feeling} segmentWidth={18} />
        <SyncStatusLabel record={feeling} />
      </View>
      {feeling.note ? (
        <Card style={!isShortScreen && styles.largeCard}>
          <AppText variant="note" style={!isShortScreen && styles.largeNote}>
            {formatQuote(feeling.note)}
          </AppText>
          <NeedBadge need={feeling.need} />
        </Card>
      ) : (
        <NeedBadge need={feeling.need} style={styles.centeredBadge} />
      )}
      {feeling.reply && (
        <EnterTransition key={feeling.reply.createdAt} aria-live="polite">
          <ReplyBubble feeling={feeling} />
        </EnterTransition>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  details: { flexGrow: 1, justifyContent: 'center', gap: spacing.md },
  summary: { alignItems: 'center', gap: spacing.xs, paddingBottom: spacing.sm },
  largeCard: { padding: spacing.gutter },
  largeNote: { fontSize: 19, lineHeight: 28 },
  centeredBadge: { alignSelf: 'center' },
});
