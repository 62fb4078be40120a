import type {
  AnswerReportRequest,
  AnswerResponse,
  ConversationResponse,
  QuestionRequest,
} from '../../Models/Generated/api';
import { api } from '../Api/Api';

// Longer than the server's 30-second timeout for the language model.
const ANSWER_TIMEOUT_MS = 45_000;

const conversationApi = api.injectEndpoints({
  endpoints: build => ({
    getConversation: build.query<ConversationResponse, void>({
      query: () => ({ url: '/assistant' }),
      providesTags: ['Assistant'],
    }),
  }),
});

const assistantApi = conversationApi.injectEndpoints({
  endpoints: build => ({
    askQuestion: build.mutation<AnswerResponse, QuestionRequest>({
      query: data => ({ url: '/assistant', method: 'POST', data, timeout: ANSWER_TIMEOUT_MS }),
      // A refusal means that the cached count or availability is outdated.
      invalidatesTags: ['Assistant'],
      async onQueryStarted(_, { dispatch, queryFulfilled }) {
        // The mutation's result reports a failure to the screen.
        const result = await queryFulfilled.catch(() => null);
        if (result === null) {
          return;
        }
        const { messages, remainingQuestionCount } = result.data;
        dispatch(
          conversationApi.util.updateQueryData('getConversation', undefined, conversation => {
            const cachedIds = new Set(conversation.messages.map(({ id }) => id));
            conversation.messages.push(...messages.filter(({ id }) => !cachedIds.has(id)));
            conversation.remainingQuestionCount = remainingQuestionCount;
          }),
        );
      },
    }),
    reportAnswer: build.mutation<void, AnswerReportRequest & { messageId: string }>({
      query: ({ messageId, ...data }) => ({
        url: `/assistant/messages/${messageId}/report`,
        method: 'POST',
        data,
      }),
      invalidatesTags: ['Assistant'],
    }),
    deleteConversation: build.mutation<void, void>({
      query: () => ({ url: '/assistant/messages', method: 'DELETE' }),
      invalidatesTags: ['Assistant'],
    }),
  }),
});

export const {
  useAskQuestionMutation,
  useDeleteConversationMutation,
  useGetConversationQuery,
  useReportAnswerMutation,
} = assistantApi;
