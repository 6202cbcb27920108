import { onlineManager } from '@tanstack/react-query';
import { type AxiosRequestConfig, create, isAxiosError } from 'axios';
import type { RefusalDetails } from '@bowls/domain/common';
import { SERVER_URL } from '@/lib/server';
import { endSession, useSession } from '@/store/session';
import { Failure } from './failure';

const http = create({ baseURL: `${SERVER_URL}/api`, timeout: 15_000 });

function failureOf(error: unknown) {
  if (!isAxiosError<{ code?: string; message?: string; details?: RefusalDetails }>(error)) return error;
  if (!error.response) {
    return error.code === 'ECONNABORTED' || error.code === 'ETIMEDOUT'
      ? new Failure('timeout', 'The server is taking too long to answer. Please try again.')
      : new Failure('unreachable', "The server can't be reached. Check your signal and try again.");
  }
  const { status, data } = error.response;
  // Without our own code, the answer came from something in between, such as a Wi-Fi sign-in page.
  if (!data?.code || !data.message)
    return new Failure('server', 'The server has a problem. Please try again.');
  const kind = status >= 500 || status === 429 ? 'server' : 'refused';
  return new Failure(kind, data.message, { status, code: data.code, details: data.details });
}

export async function request<Answer>(config: AxiosRequestConfig): Promise<Answer> {
  const { session } = useSession.getState();
  if (session && config.method !== 'GET' && !onlineManager.isOnline()) {
    throw new Failure(
      'offline',
      "You're offline, so this can't be saved yet. Try again when you have a signal.",
    );
  }
  try {
    const headers = { ...(session && { Authorization: `Bearer ${session.token}` }), ...config.headers };
    return (await http.request<Answer>({ ...config, headers })).data;
  } catch (error) {
    const failure = failureOf(error);
    const isTokenRefused = failure instanceof Failure && failure.answer?.code === 'signed_out';
    if (session && isTokenRefused && useSession.getState().session === session)
      await endSession({ leftByChoice: false });
    throw failure;
  }
}

// Without a body axios would still claim to send a form.
const write =
  (method: string) =>
  <Answer = void>(url: string, data?: unknown) =>
    request<Answer>({ method, url, data, headers: data === undefined ? { 'Content-Type': false } : {} });

export const api = {
  get: <Answer>(url: string, params?: object) => request<Answer>({ method: 'GET', url, params }),
  put: write('PUT'),
  post: write('POST'),
  delete: write('DELETE'),
};
