import { useEffect, useRef, useState } from 'react';

import { Button } from '@/components/ui/Button';
import { Notice, PermissionNotice } from '@/components/ui/Notice';
import { Skeleton } from '@/components/ui/Skeleton';
import { Txt } from '@/components/ui/Txt';
import { cameraPermission, obtainPhoto, type PhotoSource } from '@/device/photos';
import { messageOf } from '@/hooks/notices';
import { usePermission } from '@/hooks/use-permission';
import { textFromPhoto } from '@/services/import-sources';

export function PhotoTab({ onRead }: { onRead(text: string): Promise<void> }) {
  const camera = usePermission(cameraPermission);
  const [reading, setReading] = useState(false);
  const [problem, setProblem] = useState<string | null>(null);

  async function readFrom(source: PhotoSource): Promise<void> {
    const image = source === 'camera' && !(await camera.request()) ? null : await obtainPhoto(source);
    if (image) {
      setProblem(null);
      setReading(true);
      await onRead(await textFromPhoto(image).finally(() => setReading(false)));
    }
  }
  const start = (source: PhotoSource) => readFrom(source).catch((error) => setProblem(messageOf(error)));

  const resume = useRef(start);
  useEffect(() => void resume.current('interrupted'), []);

  return (
    <>
      <Txt>Lay a printed list flat in good light, and fill the frame with it.</Txt>
      {camera.denied && (
        <PermissionNotice text="Camera access is off, so the app can’t photograph a list. Allow it in Settings, or choose a photo that you already have." />
      )}
      <Button label="Take a photo" disabled={reading} onPress={() => start('camera')} />
      <Button kind="secondary" label="Choose a photo" disabled={reading} onPress={() => start('library')} />
      {problem !== null && <Notice problem text={problem} />}
      {reading && (
        <Notice text="Reading your photo…">
          <Skeleton />
        </Notice>
      )}
      <Txt kind="caption">The photo is sent to the server without its location, read there and not kept.</Txt>
    </>
  );
}
