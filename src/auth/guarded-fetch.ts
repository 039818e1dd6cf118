const TIMEOUT_MS = 15_000;

/**
 * The Supabase client has no timeout, and signs the user out on almost any bad reply to a refresh.
 * Throwing makes it treat a rate limit or a captive portal as no network, which keeps the session.
 */
export async function guardedFetch(input: RequestInfo | URL, init?: RequestInit): Promise<Response> {
  const response = await fetch(input, { ...init, signal: AbortSignal.timeout(TIMEOUT_MS) });
  const url = input instanceof Request ? input.url : String(input);
  if (url.includes('grant_type=refresh_token') && !(await isSessionOrRefusal(response))) {
    throw new TypeError(`The reply to a refresh (HTTP ${response.status}) is neither a session nor a refusal.`);
  }
  return response;
}

async function isSessionOrRefusal(response: Response): Promise<boolean> {
  const body = (await response.clone().json()) as Partial<Record<string, unknown>> | null;
  if (response.status === 400) return Boolean(body?.['code']);
  return response.ok && ['access_token', 'refresh_token', 'expires_in', 'user'].every((key) => body?.[key]);
}
