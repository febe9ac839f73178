import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { PactsCreateBody } from '../../api/generated/schemas';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useSchemaForm } from '../../forms';
import { useCoupleKey, useCurrentUser, usePartnerName } from '../../session';
import { useNotificationPermission } from '../notifications';
import { usePactMutation } from './api';

const DEFAULT_TERMS = { title: '', weekdays: [], time: '18:00', alertLeadMin: 30 };

function selectFormValues(pact) {
  const names = [...Object.keys(PactsCreateBody.shape), 'revision'];
  return Object.fromEntries(names.map((name) => [name, pact[name]]));
}

/**
 * The form that proposes a change to `pact`, or a new pact without it. A new pact's `minutes` are
 * undefined until the user edits them, and the server then estimates them.
 */
export function usePactForm(pact) {
  const { t } = useTranslation('pacts');
  const navigation = useNavigation();
  const user = useCurrentUser();
  const partnerName = usePartnerName();
  const { haptics } = useDeviceAdapters();
  const showSnackbar = useSnackbar();
  const { requestPermission } = useNotificationPermission();
  const { mutateAsync } = usePactMutation({ showsErrors: false });
  const [newPactId] = useState(() => randomUUID());

  async function sendProposal(values) {
    const savedPact = await mutateAsync(
      pact
        ? {
            method: 'patch',
            url: `/pacts/${pact.id}`,
            data: { ...values, revision: pact.revision },
          }
        : { url: '/pacts', data: values },
    );
    if (navigation.isFocused()) navigation.goBack();
    if (savedPact.revision === pact?.revision) return;
    haptics.playSuccess();
    showSnackbar({ message: t('actions.sent', { name: partnerName }) });
    requestPermission();
  }

  return useSchemaForm({
    schema: PactsCreateBody,
    draftKey: useCoupleKey(`pacts.draft.${pact?.id ?? 'new'}`),
    defaultValues: pact
      ? selectFormValues(pact)
      : { ...DEFAULT_TERMS, id: newPactId, coupleId: user.coupleId, ownerUserId: user.id },
    onSubmit: sendProposal,
  });
}
