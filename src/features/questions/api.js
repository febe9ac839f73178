import { useNavigation } from '@react-navigation/native';
import { useQueryClient } from '@tanstack/react-query';
import {
  buildQueryKey,
  UPLOAD_TIMEOUT_MS,
  useApiClient,
  useApiMutation,
  useApiQuery,
  usePaginatedQuery,
} from '../../api';
import {
  QuestionsAnswerUpdateResponse,
  QuestionsListResponse,
  QuestionsRetrieveResponse,
} from '../../api/generated/schemas';
import { useCalendar } from '../../calendar';
import { useDeviceAdapters } from '../../device';
import { useCurrentUser } from '../../session';

function buildQuestionUrl(date) {
  return `/questions/${encodeURIComponent(date)}`;
}

/** One question per day, starting with today's. */
export function useQuestions() {
  return usePaginatedQuery({ url: '/questions', schema: QuestionsListResponse });
}

export function useQuestion(date) {
  const { partner } = useCurrentUser();
  return useApiQuery({
    url: buildQuestionUrl(date),
    schema: QuestionsRetrieveResponse,
    enabled: Boolean(partner),
  });
}

/** Null while the user is solo or the question is not loaded. */
export function useTodayQuestion() {
  const { partner } = useCurrentUser();
  const { data: question } = useQuestion(useCalendar().todayDate);
  return partner && question ? question : null;
}

/** Returns a function that opens a route for a loaded question, which then works offline too. */
export function useOpenQuestion() {
  const navigation = useNavigation();
  const queryClient = useQueryClient();
  return function openQuestion(question, routeName = 'Answer') {
    const queryKey = buildQueryKey(buildQuestionUrl(question.date));
    queryClient.setQueryData(queryKey, question, { updatedAt: 0 });
    navigation.navigate(routeName, { date: question.date });
  };
}

function replaceListedQuestion(list, question) {
  const pages = list.pages.map((page) => ({
    ...page,
    results: page.results.map((listed) => (listed.id === question.id ? question : listed)),
  }));
  return { ...list, pages };
}

/** Its variables are an AnswerDraft. */
export function useSendAnswer({ date, onSent }) {
  const { coupleId } = useCurrentUser();
  const { files } = useDeviceAdapters();
  const queryClient = useQueryClient();
  return useApiMutation({
    async buildRequest({ text, recording, keepsAudio }) {
      const url = `${buildQuestionUrl(date)}/answer`;
      const request = { method: 'put', url, schema: QuestionsAnswerUpdateResponse };
      if (!recording) return { ...request, data: { coupleId, text, keepsAudio } };

      const formData = new FormData();
      formData.append('coupleId', coupleId);
      formData.append('text', text);
      formData.append('audio', await files.createUploadPart(recording.file));
      return { ...request, data: formData, timeout: UPLOAD_TIMEOUT_MS };
    },
    changes: ['questions'],
    onSuccess(question) {
      queryClient.setQueryData(
        buildQueryKey('/questions'),
        (list) => list && replaceListedQuestion(list, question),
      );
      onSent();
    },
  });
}

/** Returns a function that downloads a spoken answer and resolves to its local URI. */
export function useDownloadAnswerAudio() {
  const { sendRequest } = useApiClient();
  const { files } = useDeviceAdapters();
  return async function downloadAnswerAudio({ id, audioPath }) {
    const content = await sendRequest({ url: audioPath, responseType: 'arraybuffer' });
    return files.writeCacheFile({ name: `answer-${id}.m4a`, type: 'audio/mp4', content });
  };
}
