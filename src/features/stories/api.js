import { useApiMutation, useListedRecord, usePaginatedQuery } from '../../api';
import { StoriesListResponse, StoriesRetrieveResponse } from '../../api/generated/schemas';
import { useDeviceAdapters } from '../../device';

export function useStories() {
  return usePaginatedQuery({ url: '/stories', schema: StoriesListResponse });
}

/** Returns `{ query, record }`. */
export function useStory(storyId) {
  const listQuery = useStories();
  return useListedRecord({
    resource: 'stories',
    recordId: storyId,
    schema: StoriesRetrieveResponse,
    listQuery,
    records: listQuery.data ?? [],
  });
}

function useStoryMutation({ method, url, onSuccess }) {
  return useApiMutation({
    buildRequest: (data) => ({ method, url, data }),
    changes: ['stories'],
    onSuccess,
  });
}

export function useRetryStory(story) {
  return useStoryMutation({ method: 'post', url: `/stories/${story.id}/retry` });
}

export function useDeleteStory(story, onSuccess) {
  return useStoryMutation({ method: 'delete', url: `/stories/${story.id}`, onSuccess });
}

export function useSetVisibility(story) {
  return useStoryMutation({ method: 'put', url: `/stories/${story.id}/visibility` });
}

/** Downloads the picture that includes the text, opens the share sheet and labels the story. */
export function useShareStory(story) {
  const { sharing } = useDeviceAdapters();
  const setVisibility = useSetVisibility(story);
  return useApiMutation({
    buildRequest: () => ({ url: `/stories/${story.id}/share-image`, responseType: 'arraybuffer' }),
    async onSuccess(content) {
      const file = { name: `evenkeel-${story.weekKey}.jpg`, type: 'image/jpeg', content };
      if (await sharing.shareFile(file)) setVisibility.mutate({ visibility: 'shared' });
    },
  });
}
