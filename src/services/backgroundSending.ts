export interface BackgroundSending {
  /** Asks the system to send the upload queue periodically, or stops that. Idempotent. */
  setEnabled(isEnabled: boolean): Promise<void>;
}
