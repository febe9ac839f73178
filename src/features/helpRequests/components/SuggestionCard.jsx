import { useNavigation } from '@react-navigation/native';
import HandHelping from 'lucide-react-native/icons/hand-helping';
import Pencil from 'lucide-react-native/icons/pencil';
import Send from 'lucide-react-native/icons/send';
import Shuffle from 'lucide-react-native/icons/shuffle';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  Card,
  EnterTransition,
  IconButton,
  LoadingPlaceholder,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { useCreateRequest, useRequestSuggestions } from '../api';
import { getModeKey } from '../wording';
import { RequestQuote } from './RequestQuote';

function SuggestionPicker({ suggestions, isOffer }) {
  const { t } = useTranslation('helpRequests');
  const navigation = useNavigation();
  const partnerName = usePartnerName();
  const { haptics } = useDeviceAdapters();
  const { mutate: createRequest, isPending, variables } = useCreateRequest();
  // Selecting by task keeps the card steady when a refetch reorders the list.
  const [selectedTask, setSelectedTask] = useState(suggestions[0].task);
  const selected = suggestions.find(({ task }) => task === selectedTask) ?? suggestions[0];
  const request = isPending ? variables : { ...selected, isOffer };
  const modeKey = getModeKey(isOffer);

  function selectNextTask() {
    haptics.playSelection();
    setSelectedTask(suggestions[(suggestions.indexOf(selected) + 1) % suggestions.length].task);
  }

  function openForm() {
    const { task, minutes, window } = request;
    navigation.navigate('HelpRequestForm', { task, minutes, window, isOffer });
  }

  return (
    <>
      <View aria-live="polite">
        <EnterTransition key={request.task}>
          <RequestQuote request={request} />
        </EnterTransition>
      </View>
      <View style={styles.actions}>
        <Button
          size="medium"
          icon={isOffer ? HandHelping : Send}
          label={t(`${modeKey}.send`, { name: partnerName })}
          isLoading={isPending}
          onPress={() => createRequest(request)}
          style={styles.sendButton}
        />
        <IconButton variant="tile" icon={Pencil} label={t(`${modeKey}.edit`)} onPress={openForm} />
        {suggestions.length > 1 && (
          <IconButton
            variant="tile"
            icon={Shuffle}
            label={t('suggestAnother')}
            onPress={selectNextTask}
          />
        )}
      </View>
    </>
  );
}

/** One task to ask for or to take on in one tap. Without a suggestion it leads to the form. */
export function SuggestionCard({ isOffer }) {
  const { t } = useTranslation('helpRequests', { keyPrefix: getModeKey(isOffer) });
  const navigation = useNavigation();
  const { data: suggestions = [], isLoading } = useRequestSuggestions({ isOffer });
  if (isLoading) return <LoadingPlaceholder rowCount={1} />;

  return (
    <Card tone="primary" style={styles.card}>
      <AppText role="heading" variant="label" color="primary">
        {t('title')}
      </AppText>
      {suggestions.length > 0 ? (
        <SuggestionPicker suggestions={suggestions} isOffer={isOffer} />
      ) : (
        <>
          <AppText variant="title">{t('hint')}</AppText>
          <Button
            size="medium"
            icon={Pencil}
            label={t('compose')}
            onPress={() => navigation.navigate('HelpRequestForm', { isOffer })}
          />
        </>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  actions: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginTop: spacing.xs },
  sendButton: { flex: 1 },
});
