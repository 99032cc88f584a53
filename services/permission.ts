import type { PermissionResponse } from 'expo';

export function accessOf({ status, canAskAgain }: PermissionResponse) {
  if (status === 'granted') return 'granted';
  return canAskAgain ? 'askable' : 'denied';
}
