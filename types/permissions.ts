export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export interface PermissionRequester {
  getPermission(): Promise<PermissionStatus>;
  /** Prompts if the system still allows a prompt. */
  requestPermission(): Promise<PermissionStatus>;
}
