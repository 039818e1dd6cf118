export interface AuthFailure {
  /** 0 when no answer came. */
  readonly status?: number;
  readonly code?: string;
  readonly message: string;
}

type Reply = Promise<{ error: AuthFailure | null }>;

/** The part of Supabase Auth that the app uses. Its methods report errors and do not throw. */
export interface AuthClient {
  signInWithOtp(request: { email: string; options: { shouldCreateUser: boolean } }): Reply;
  verifyOtp(request: { email: string; token: string; type: 'email' }): Reply;
  onAuthStateChange(callback: () => void): unknown;
  signOut(options: { scope: 'local' }): Reply;
  dispose?(): Promise<void>;
}

export type SessionStore = Pick<Storage, 'getItem' | 'setItem' | 'removeItem'>;

export interface AuthBackend {
  /** Where the client keeps its session: JSON with a `user`. */
  readonly storageKey: string;
  /** What the Sign-in screen must say about this backend. */
  readonly notice: string | null;
  connect(store: SessionStore): Promise<AuthClient>;
}
