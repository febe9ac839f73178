import { useTranslation } from 'react-i18next';
import {
  AppText,
  Button,
  ButtonRow,
  Card,
  ErrorText,
  FailedSyncActions,
} from '../../../components';
import { getErrorMessage } from '../../../i18n/getErrorMessage';
import { useMomentWrites } from '../useMomentWrites';
import { isPhotoRejected, useOpenMomentEditor } from '../useOpenMomentEditor';

function RejectedPhotoActions({ moment }) {
  const { t } = useTranslation('moments');
  const { cancelPhotoUpload } = useMomentWrites();
  const openMomentEditor = useOpenMomentEditor();
  return (
    <>
      <ErrorText message={getErrorMessage({ code: moment.syncErrorCode })} />
      <AppText variant="detail" color="secondaryText">
        {t('photo.textKept')}
      </AppText>
      <ButtonRow>
        <Button
          variant="tonal"
          size="medium"
          label={t('photo.replace')}
          onPress={() => openMomentEditor(moment)}
        />
        <Button
          variant="text"
          size="medium"
          label={t('photo.remove')}
          onPress={() => cancelPhotoUpload(moment)}
        />
      </ButtonRow>
    </>
  );
}

/** A card for each of the `moments` whose photo or text the server rejected. */
export function FailedMoments({ moments }) {
  const { discardMoment } = useMomentWrites();
  return moments.map((moment) => (
    <Card key={moment.id}>
      <AppText variant="note" selectable>
        {moment.text}
      </AppText>
      {isPhotoRejected(moment) ? (
        <RejectedPhotoActions moment={moment} />
      ) : (
        <FailedSyncActions record={moment} onDiscard={() => discardMoment(moment)} />
      )}
    </Card>
  ));
}
