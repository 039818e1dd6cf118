import type { AuthBackend } from './auth-client';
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
    return createClient(SUPABASE_URL, SUPABASE_PUBLISHABLE_KEY, {
      auth: { storage, storageKey, detectSessionInUrl: false },
      global: { fetch: guardedFetch },
    }).auth;
  },
};
