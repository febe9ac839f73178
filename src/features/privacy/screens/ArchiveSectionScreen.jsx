import { useTranslation } from 'react-i18next';
import { RecordList, ScreenLayout } from '../../../components';
import { useArchive, useArchivedRecords } from '../api';
import { ArchivedNoteCard, ArchivedStoryCard } from '../components/archiveCards';
import { EmptyArchiveMessage } from '../components/EmptyArchiveMessage';

export function ArchiveSectionScreen({ route }) {
  const { t } = useTranslation('privacy');
  const { archiveId, section } = route.params;
  const { archive } = useArchive(archiveId);
  const query = useArchivedRecords({ archiveId, section });
  const RecordCard = section === 'stories' ? ArchivedStoryCard : ArchivedNoteCard;
  return (
    <ScreenLayout isScrollable={false} title={t(`archive.sections.${section}`)}>
      <RecordList
        query={query}
        records={archive && query.data ? query.data : []}
        renderRecord={(record) => <RecordCard archive={archive} record={record} />}
        emptyView={<EmptyArchiveMessage />}
        tabIndex={0}
      />
    </ScreenLayout>
  );
}
