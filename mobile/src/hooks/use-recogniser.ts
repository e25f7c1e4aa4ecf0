import { useEffect, useState } from 'react';

import { onForeground } from '@/device/foreground';
import { NO_PERMISSION_NEEDED } from '@/device/permission';
import type { SpeechFault } from '@/device/speech/listen';
import { downloadEnglish, findRecogniser, permissionFor, type Recogniser } from '@/device/speech/recogniser';
import { useSettings } from '@/state/settings';

import { useAction } from './use-action';
import { usePermission } from './use-permission';

const NO_RECOGNISER: Recogniser = { route: null, canDownloadEnglish: false };
/** A phone can claim a recogniser of its own whose English is missing or switched off. */
const DEVICE_FAULTS: SpeechFault[] = ['language-not-supported', 'service-not-allowed'];

/** The next thing that stands between the learner and recording. */
type Obstacle = 'looking' | 'unavailable' | 'denied' | 'consent' | 'permission';

export function useRecogniser() {
  const [found, setFound] = useState<Recogniser>();
  const [deviceFailed, setDeviceFailed] = useState(false);
  const [refused, setRefused] = useState(false);
  const consented = useSettings((settings) => settings.speechServiceAllowed);
  const route = found?.route && deviceFailed ? 'service' : found?.route;
  const permission = usePermission(route ? permissionFor(route) : NO_PERMISSION_NEEDED);

  useEffect(() => {
    const look = () => findRecogniser().then(setFound, () => setFound(NO_RECOGNISER));
    void look();
    return onForeground(() => {
      setRefused(false);
      void look();
    });
  }, []);

  const download = useAction(async () => {
    await downloadEnglish();
    setFound(await findRecogniser());
  });

  function noteFault(fault: SpeechFault): void {
    setRefused(fault === 'not-allowed');
    setDeviceFailed((before) => before || DEVICE_FAULTS.includes(fault));
  }

  function obstacle(): Obstacle | null {
    if (!route) {
      return found ? 'unavailable' : 'looking';
    }
    if (permission.denied || refused) {
      return 'denied';
    }
    if (route !== 'device' && !consented) {
      return 'consent';
    }
    return permission.granted ? null : 'permission';
  }

  return {
    route,
    obstacle: obstacle(),
    download: found?.canDownloadEnglish ? download : null,
    askPermission: permission.request,
    noteFault,
  };
}

export type RecogniserState = ReturnType<typeof useRecogniser>;
