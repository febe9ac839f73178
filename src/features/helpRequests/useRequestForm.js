import { useTranslation } from 'react-i18next';
import { HelpRequestsCreateBody } from '../../api/generated/schemas';
import { useSnackbar } from '../../components';
import { useSchemaForm, validateValues } from '../../forms';
import { useCoupleKey, usePartnerName } from '../../session';
import { useCreateRequest, useRequestPreview } from './api';
import { useShareRequest } from './useShareRequest';
import { getModeKey } from './wording';

const FORM_SCHEMA = HelpRequestsCreateBody.pick({ task: true, minutes: true, window: true });
const FALLBACK_PREVIEW = { phrase: '', minutes: 15, window: 'none' };

/**
 * Returns `{ form, request }`, where `request` is what submitting would send. Its minutes and
 * window follow the server's estimate for the task until the user sets them.
 */
export function useRequestForm({ initialValues, isOffer, onSent }) {
  const { t } = useTranslation('helpRequests');
  const name = usePartnerName();
  const showSnackbar = useSnackbar();
  const shareRequest = useShareRequest();
  const { mutateAsync: createRequest } = useCreateRequest({ showsErrors: false });
  const modeKey = getModeKey(isOffer);

  const form = useSchemaForm({
    draftKey: useCoupleKey(`helpRequests.${modeKey}.${initialValues.task ?? 'new'}`),
    defaultValues: { task: '', ...initialValues },
    validate: (values) => validateValues(FORM_SCHEMA, buildRequest(values)),
    async onSubmit(values) {
      confirmRequest(await createRequest(buildRequest(values)));
      onSent();
    },
  });
  const preview = useRequestPreview(form.values.task) ?? FALLBACK_PREVIEW;

  function buildRequest({ task, minutes = preview.minutes, window = preview.window }) {
    return { task: task.trim(), phrase: preview.phrase, minutes, window, isOffer };
  }

  function confirmRequest(request) {
    if (request.wasReachableByPush) {
      showSnackbar({ message: t(`${modeKey}.sent`, { name }) });
      return;
    }
    showSnackbar({
      message: t('handOff.message', { name }),
      action: { label: t('handOff.shortAction'), onPress: () => shareRequest(request) },
    });
  }

  return { form, request: buildRequest(form.values) };
}
