import BookOpen from 'lucide-react-native/icons/book-open';
import Heart from 'lucide-react-native/icons/heart';
import Images from 'lucide-react-native/icons/images';
import Sun from 'lucide-react-native/icons/sun';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  Card,
  IconTile,
  ListRow,
  QueryStateView,
  ScreenLayout,
} from '../../../components';
import { useArchive } from '../api';
import { EmptyArchiveMessage } from '../components/EmptyArchiveMessage';
import { HideArchiveButton } from '../components/HideArchiveButton';
import { KeepsakeBoxIllustration } from '../components/illustrations';
import { PageIntro } from '../components/PageIntro';
import { formatArchivePeriod, formatArchiveTitle } from '../formatArchive';

const TILE_BY_SECTION = {
  moments: { icon: Images, tone: 'care' },
  gratitude: { icon: Sun, tone: 'partner' },
  'thank-yous': { icon: Heart, tone: 'presence' },
  stories: { icon: BookOpen, tone: 'rhythm' },
};

/** Shows no note or photo itself, so that the archive can be hidden without seeing any. */
export function ArchiveScreen({ navigation, route }) {
  const { t } = useTranslation('privacy');
  const { archiveId } = route.params;
  const { query, archive } = useArchive(archiveId);

  if (!archive) {
    return (
      <ScreenLayout title={t('archive.title')}>
        <QueryStateView query={query}>
          <EmptyArchiveMessage />
        </QueryStateView>
      </ScreenLayout>
    );
  }
  return (
    <ScreenLayout
      hasGlow
      title={t('archive.title')}
      footer={<HideArchiveButton archiveId={archiveId} />}
    >
      <PageIntro
        illustration={KeepsakeBoxIllustration}
        title={formatArchiveTitle(archive)}
        message={t('archive.message')}
      />
      <Card isList>
        {archive.sections.map((section) => (
          <ListRow
            key={section}
            leading={<IconTile {...TILE_BY_SECTION[section]} />}
            title={t(`archive.sections.${section}`)}
            hasChevron
            onPress={() => navigation.navigate('ArchiveSection', { archiveId, section })}
          />
        ))}
      </Card>
      <AppText variant="caption" color="secondaryText" align="center">
        {formatArchivePeriod(archive)}
      </AppText>
    </ScreenLayout>
  );
}
