import { useEffect, useState } from 'react';

import { onForeground } from '@/device/foreground';
import type { Permission, PermissionGate } from '@/device/permission';

/** Follows a permission, also when the learner comes back from the system's settings. */
export function usePermission(gate: PermissionGate) {
  const [permission, setPermission] = useState<Permission>('unasked');

  useEffect(() => {
    // A refusal stays on screen although Android, which would ask again, reports it as unasked.
    const check = () =>
      gate.check().then(
        (found) => setPermission((shown) => (found === 'unasked' && shown === 'denied' ? shown : found)),
        () => undefined,
      );
    void check();
    return onForeground(check);
  }, [gate]);

  async function request(): Promise<boolean> {
    const answer = await gate.request();
    setPermission(answer);
    return answer === 'granted';
  }

  return { granted: permission === 'granted', denied: permission === 'denied', request };
}
