/** The outcome of one whole prompt, which may include several scans. */
export type BiometricResult =
  | 'matched'
  /** No match, Cancel, a timeout or an unknown error. */
  | 'failed'
  /** The system or the app withdrew the prompt, as on an incoming call. */
  | 'interrupted'
  /** Locked out, not enrolled, not permitted or no sensor. */
  | 'unavailable';

/** Neither method rejects. */
export interface Biometrics {
  isAvailable(): Promise<boolean>;
  authenticate(promptMessage: string): Promise<BiometricResult>;
}
