import type {
  AccountExport,
  AccountUpdate,
  AuthResponse,
  FeedbackRequest,
  ForgotPasswordRequest,
  Imprint,
  LoginRequest,
  RegistrationRequest,
  ResetPasswordRequest,
  UserResponse,
  VerificationRequest,
} from '../../Models/Generated/api';
import { api } from '../Api/Api';

export const accountApi = api.injectEndpoints({
  endpoints: build => ({
    register: build.mutation<null, RegistrationRequest>({
      query: data => ({ url: '/auth/register', method: 'POST', data }),
    }),
    logIn: build.mutation<AuthResponse, LoginRequest>({
      query: data => ({ url: '/auth/login', method: 'POST', data }),
    }),
    startDemo: build.mutation<AuthResponse, void>({
      query: () => ({ url: '/auth/demo', method: 'POST' }),
    }),
    refreshToken: build.mutation<AuthResponse, void>({
      query: () => ({ url: '/auth/refresh', method: 'POST' }),
    }),
    verifyEmail: build.mutation<UserResponse, VerificationRequest>({
      query: data => ({ url: '/auth/verify', method: 'POST', data }),
    }),
    resendVerificationCode: build.mutation<void, void>({
      query: () => ({ url: '/auth/resend', method: 'POST' }),
    }),
    requestPasswordReset: build.mutation<void, ForgotPasswordRequest>({
      query: data => ({ url: '/auth/forgot', method: 'POST', data }),
    }),
    resetPassword: build.mutation<AuthResponse, ResetPasswordRequest>({
      query: data => ({ url: '/auth/reset', method: 'POST', data }),
    }),
    // A mutation, because the session slice stores the user.
    fetchAccount: build.mutation<UserResponse, void>({ query: () => ({ url: '/account' }) }),
    updateAccount: build.mutation<UserResponse, AccountUpdate>({
      query: data => ({ url: '/account', method: 'PATCH', data }),
    }),
    deleteAccount: build.mutation<void, void>({
      query: () => ({ url: '/account', method: 'DELETE' }),
    }),
    // A mutation, because the result of a query would be persisted on the phone.
    exportAccount: build.mutation<AccountExport, void>({
      query: () => ({ url: '/account/export' }),
    }),
    sendFeedback: build.mutation<void, FeedbackRequest>({
      query: data => ({ url: '/feedback', method: 'POST', data }),
    }),
    getImprint: build.query<Imprint, void>({ query: () => ({ url: '/imprint' }) }),
  }),
});

export const {
  useDeleteAccountMutation,
  useGetImprintQuery,
  useLogInMutation,
  useRegisterMutation,
  useRequestPasswordResetMutation,
  useResendVerificationCodeMutation,
  useResetPasswordMutation,
  useSendFeedbackMutation,
  useStartDemoMutation,
  useUpdateAccountMutation,
  useVerifyEmailMutation,
} = accountApi;
