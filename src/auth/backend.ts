import type { SupabaseClient } from '@supabase/supabase-js';
import type { AuthBackend, DeletionReply } from './auth-client';
import { NO_ANSWER } from './failure-message';
import { guardedFetch } from './guarded-fetch';

// The build fills these in from the environment.
declare const SUPABASE_URL: string;
declare const SUPABASE_PUBLISHABLE_KEY: string;

// Each project has its own key, so that one project's tokens are never sent to another.
const storageKey = `ventilator-session:${new URL(SUPABASE_URL).host}`;

export const BACKEND: AuthBackend = {
  storageKey,
  notice: null,
  async connect(storage) {
    const { createClient } = await import('@supabase/supabase-js');
    const client = createClient(SUPABASE_URL, SUPABASE_PUBLISHABLE_KEY, {
      auth: { storage, storageKey, detectSessionInUrl: false },
      global: { fetch: guardedFetch },
    });
    return { auth: client.auth, deleteSignedInUser: () => deleteSignedInUser(client) };
  },
};

/** Calls the function in supabase/migrations/. */
async function deleteSignedInUser(client: Pick<SupabaseClient, 'auth' | 'rpc'>): Promise<DeletionReply> {
  // With an expired token, the client would take 26 s to find this out.
  if (!navigator.onLine) return { data: null, error: { status: NO_ANSWER, message: 'Offline' } };
  // If the token cannot be renewed, `rpc` would go on as a signed-out caller and hide the cause.
  const session = await client.auth.getSession();
  if (session.error) return { data: null, error: session.error };
  const reply = await client.rpc('delete_own_account');
  return {
    data: reply.data,
    error: reply.error && { status: reply.status, code: reply.error.code, message: reply.error.message },
  };
}
