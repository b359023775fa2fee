import type { PermissionService, PermissionStatus } from '@/services';

interface NativePermission {
  granted: boolean;
  canAskAgain: boolean;
}

/**
 * Android allows a second prompt after a refusal. That reads as `denied` until the next launch,
 * because screens prompt for an `undetermined` permission and would otherwise prompt in a loop.
 */
export function createPermissionService(
  readPermission: () => Promise<NativePermission>,
  showPrompt: () => Promise<unknown>,
): PermissionService {
  let wasRefused = false;

  async function getPermission(): Promise<PermissionStatus> {
    const { granted, canAskAgain } = await readPermission();
    if (granted) return 'granted';
    return canAskAgain && !wasRefused ? 'undetermined' : 'denied';
  }

  // Android cancels a prompt when a second one starts, so concurrent callers share one.
  let pendingRequest: Promise<PermissionStatus> | null = null;

  async function runRequest(): Promise<PermissionStatus> {
    try {
      await showPrompt();
      wasRefused = !(await readPermission()).granted;
      return await getPermission();
    } finally {
      pendingRequest = null;
    }
  }

  return { getPermission, requestPermission: () => (pendingRequest ??= runRequest()) };
}
