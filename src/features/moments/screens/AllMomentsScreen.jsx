import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import {
  Button,
  ButtonRow,
  IconButton,
  OfflineNotice,
  RecordList,
  ScreenLayout,
} from '../../../components';
import { useCurrentUser } from '../../../session';
import { spacing } from '../../../theme';
import { useMoments } from '../api';
import { FailedMoments } from '../components/FailedMoments';
import { EmptyJar, SoloJar, useAddMomentAction } from '../components/JarStates';
import { MomentCard } from '../components/MomentCard';
import { MomentSheet } from '../components/MomentSheet';
import { useMomentWrites } from '../useMomentWrites';
import { useOpenMomentEditor } from '../useOpenMomentEditor';

const MIN_TWO_COLUMN_WIDTH = 330;
const CELL_PADDING = spacing.md / 2;

function OwnMomentActions({ moment, onDelete }) {
  const { t } = useTranslation();
  const openMomentEditor = useOpenMomentEditor();
  return (
    <ButtonRow>
      <Button variant="destructive" icon={Trash} label={t('actions.delete')} onPress={onDelete} />
      <Button
        variant="tonal"
        icon={Pencil}
        label={t('actions.edit')}
        onPress={() => openMomentEditor(moment)}
      />
    </ButtonRow>
  );
}

function MomentGrid() {
  const { t } = useTranslation('moments');
  const user = useCurrentUser();
  const { width, fontScale } = useWindowDimensions();
  const { query, moments, failedMoments } = useMoments();
  const { deleteMoment } = useMomentWrites();
  const [selectedId, setSelectedId] = useState(null);
  const selectedMoment = moments.find(({ id }) => id === selectedId);
  const columnCount = width / fontScale < MIN_TWO_COLUMN_WIDTH ? 1 : 2;

  function deleteSelectedMoment() {
    deleteMoment(selectedMoment);
    setSelectedId(null);
  }

  return (
    <>
      <RecordList
        key={columnCount}
        query={query}
        records={moments}
        masonry
        numColumns={columnCount}
        style={styles.grid}
        header={
          <View style={[styles.cell, styles.header]}>
            <OfflineNotice />
            <FailedMoments moments={failedMoments} />
          </View>
        }
        emptyView={<EmptyJar />}
        renderRecord={(moment) => (
          <View style={styles.cell}>
            <MomentCard moment={moment} onPress={() => setSelectedId(moment.id)} />
          </View>
        )}
      />
      <MomentSheet
        moment={selectedMoment}
        title={t('selectedTitle')}
        onClose={() => setSelectedId(null)}
      >
        {selectedMoment?.userId === user.id && (
          <OwnMomentActions moment={selectedMoment} onDelete={deleteSelectedMoment} />
        )}
      </MomentSheet>
    </>
  );
}

export function AllMomentsScreen() {
  const { t } = useTranslation('moments');
  const { partner } = useCurrentUser();
  const addMomentAction = useAddMomentAction();
  return (
    <ScreenLayout
      title={t('allTitle')}
      action={partner && <IconButton {...addMomentAction} />}
      isScrollable={!partner}
    >
      {partner ? <MomentGrid /> : <SoloJar />}
    </ScreenLayout>
  );
}

const styles = StyleSheet.create({
  grid: { marginHorizontal: -CELL_PADDING },
  cell: { paddingHorizontal: CELL_PADDING },
  header: { gap: spacing.md },
});
