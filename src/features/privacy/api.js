import { useTranslation } from 'react-i18next';
import { useApiMutation, useApiQuery, usePaginatedQuery } from '../../api';
import {
  ArchivesGratitudeListResponse,
  ArchivesListResponse,
  ArchivesMomentsListResponse,
  ArchivesStoriesListResponse,
  ArchivesThankYousListResponse,
} from '../../api/generated/schemas';
import { getDeviceDate } from '../../calendar';
import { useSnackbar } from '../../components';
import { useDeviceAdapters } from '../../device';
import { useCurrentUserMutation, useSession } from '../../session';

const EXPORT_TIMEOUT_MS = 10 * 60_000;

const SCHEMA_BY_SECTION = {
  moments: ArchivesMomentsListResponse,
  gratitude: ArchivesGratitudeListResponse,
  'thank-yous': ArchivesThankYousListResponse,
  stories: ArchivesStoriesListResponse,
};

export function useLeaveCouple() {
  return useCurrentUserMutation({
    buildRequest: (coupleId) => ({ method: 'post', url: '/couples/leave', data: { coupleId } }),
    // If the partner left first, the refetch replaces the screen and its error.
    changes: ['me'],
    showsErrors: false,
  });
}

export function useArchives() {
  return useApiQuery({ url: '/archives', schema: ArchivesListResponse });
}

/** `archive` is undefined until `query` has loaded, and after the archive is hidden or emptied. */
export function useArchive(archiveId) {
  const query = useArchives();
  return { query, archive: query.data?.results.find(({ id }) => id === archiveId) };
}

export function useArchivedRecords({ archiveId, section }) {
  return usePaginatedQuery({
    url: `/archives/${archiveId}/${section}`,
    schema: SCHEMA_BY_SECTION[section],
    dependsOn: [section],
  });
}

export function useHideArchive({ archiveId, onSuccess }) {
  return useApiMutation({
    buildRequest: () => ({ method: 'delete', url: `/archives/${archiveId}` }),
    changes: ['archives'],
    onSuccess,
  });
}

/** `mutateAsync(proof)` downloads the ZIP and opens the share sheet. */
export function useExportData() {
  const { network, sharing } = useDeviceAdapters();
  return useApiMutation({
    buildRequest: (proof) => ({
      method: 'post',
      url: '/me/export',
      data: proof,
      adapter: network.streamingHttpAdapter,
      timeout: EXPORT_TIMEOUT_MS,
    }),
    showsErrors: false,
    onSuccess(content) {
      const name = `evenkeel-${getDeviceDate(new Date())}.zip`;
      return sharing.shareFile({ name, type: 'application/zip', content });
    },
  });
}

/** `mutateAsync(proof)` deletes the account, and all that this phone stores for it. */
export function useDeleteAccount() {
  const { t } = useTranslation('privacy');
  const { signOut, eraseUnsyncedData } = useSession();
  const showSnackbar = useSnackbar();
  return useApiMutation({
    buildRequest: (proof) => ({ method: 'post', url: '/me/delete', data: proof }),
    showsErrors: false,
    // This also runs when the closing socket has already signed out and unmounted the caller.
    async onSuccess() {
      await signOut();
      await eraseUnsyncedData();
      showSnackbar({ message: t('deletion.done') });
    },
  });
}
