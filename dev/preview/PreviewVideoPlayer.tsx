import { useEffect, useEffectEvent, useState } from 'react';

import type { VideoPlayerProps } from '../../src/core/ports/media';
import { usePorts } from '../../src/features/shell/appContext';
import type { StandIns } from '../standIns';

export function PreviewVideoPlayer({ uri, onError }: VideoPlayerProps) {
  const { fileSystem } = usePorts() as StandIns;
  const [objectUrl, setObjectUrl] = useState<string>();
  const handleError = useEffectEvent(onError);

  useEffect(() => {
    const pendingUrl = fileSystem.readFile(uri).then((bytes) => URL.createObjectURL(new Blob([bytes])));
    pendingUrl.then(setObjectUrl, () => handleError());
    return () => void pendingUrl.then(URL.revokeObjectURL, () => undefined);
  }, [fileSystem, uri]);

  return (
    <video
      src={objectUrl}
      autoPlay
      controls
      controlsList="nodownload nofullscreen"
      disablePictureInPicture
      onError={onError}
      style={{ position: 'absolute', width: '100%', height: '100%' }}
    />
  );
}
