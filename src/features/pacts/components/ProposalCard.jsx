import { useNavigation } from '@react-navigation/native';
import Handshake from 'lucide-react-native/icons/handshake';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  useIsShortScreen,
  useSnackbar,
} from '../../../components';
import { useDeviceAdapters } from '../../../device';
import { usePartnerName } from '../../../session';
import { spacing } from '../../../theme';
import { useNotificationPermission } from '../../notifications';
import { usePactMutation } from '../api';
import { formatLastChange } from '../wording';
import { ChangedTerms } from './ChangedTerms';
import { ProposedTerms } from './ProposedTerms';

/** A proposal that awaits the viewer's answer. */
export function ProposalCard({ pact }) {
  const { t } = useTranslation('pacts');
  const navigation = useNavigation();
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const { requestPermission } = useNotificationPermission();
  const agreeMutation = usePactMutation();
  const declineMutation = usePactMutation();
  const name = usePartnerName();
  const data = { revision: pact.revision };
  const changesAgreedTerms = pact.lastChange === 'edited' && pact.agreedOn;
  // A short screen has room above Agree for the changes or for all terms, but not for both.
  const isCompact =
    useIsShortScreen() && pact.lastChange === 'edited' && Boolean(pact.previousTerms);

  function agreeToPact() {
    agreeMutation.mutate({
      url: `/pacts/${pact.id}/agree`,
      data,
      onSuccess() {
        haptics.playSuccess();
        showSnackbar({ message: t('proposal.agreed', { title: pact.title }) });
        requestPermission();
      },
    });
  }

  function declinePact() {
    const onSuccess = () => showSnackbar({ message: t('proposal.declined', { name }) });
    declineMutation.mutate({ url: `/pacts/${pact.id}/decline`, data, onSuccess });
  }

  return (
    <Card tone="partner">
      <View>
        <AppText variant="label" color="partner">
          {formatLastChange(pact, name)}
        </AppText>
        <AppText role="heading" variant="title">
          {pact.title}
        </AppText>
      </View>
      {!isCompact && <ProposedTerms pact={pact} />}
      <ChangedTerms pact={pact} />
      <View style={styles.actions}>
        <Button
          icon={Handshake}
          label={t('proposal.agree')}
          isLoading={agreeMutation.isPending}
          onPress={agreeToPact}
        />
        <ButtonRow>
          <Button
            variant="surface"
            size="medium"
            label={t('proposal.counter')}
            onPress={() => navigation.navigate('EditPact', { pactId: pact.id })}
          />
          <Button
            variant="surface"
            size="medium"
            label={t(changesAgreedTerms ? 'proposal.keep' : 'proposal.decline')}
            isLoading={declineMutation.isPending}
            onPress={declinePact}
          />
        </ButtonRow>
      </View>
      {isCompact && <ProposedTerms pact={pact} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  actions: { gap: spacing.sm },
});
