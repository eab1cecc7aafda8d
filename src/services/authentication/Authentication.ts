export interface Authentication {
  /** Restores the stored anonymous account, or creates one if there is none. */
  signIn(): Promise<void>;
  getIdToken(forceRefresh: boolean): Promise<string>;
}
