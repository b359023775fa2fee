/** `undetermined`: the system can show its prompt. `denied`: offer the system settings. */
export type PermissionStatus = 'undetermined' | 'granted' | 'denied';

export interface PermissionService {
  getPermission(): Promise<PermissionStatus>;
  /** Shows the system prompt if the system allows it, and resolves with the resulting status. */
  requestPermission(): Promise<PermissionStatus>;
}
