import type { Lesson } from '@pathlamp/domain/lessons';
import { pictureKeysIn } from '@pathlamp/domain/lessons/pictures';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { usePictureReader } from '@/hooks/media/usePictureReader';
import { useConnection } from '@/stores/connection';

interface PicturedText extends Pick<Lesson, 'bodyHtml' | 'extraFiles'> {
  leadPicture?: string;
  onLeadPicture?: () => void;
  retries: number;
}

/**
 * Hands a page its pictures one at a time, or null for one that can't be had until the connection is back.
 * Gives the function to call whenever the page has loaded afresh.
 */
export function useTextPictures(
  { bodyHtml, extraFiles, leadPicture, onLeadPicture, retries }: PicturedText,
  show: (key: string, data: string | null) => void,
) {
  const readPicture = usePictureReader();
  const online = useConnection((connection) => connection.online);
  const [loads, setLoads] = useState(0);
  const missing = useRef(new Set<string>());
  const read = useEffectEvent((key: string) => readPicture(key, extraFiles).catch(() => null));
  const hand = useEffectEvent((key: string, data: string | null) => {
    show(key, data);
    if (data && key === leadPicture) onLeadPicture?.();
  });

  useEffect(() => {
    let wanted = true;
    async function fill() {
      for (const key of [...missing.current]) {
        const data = await read(key);
        if (!wanted) return;
        if (data) missing.current.delete(key);
        hand(key, data);
      }
    }
    void fill();
    return () => {
      wanted = false;
    };
  }, [loads, online, retries]);

  return () => {
    missing.current = new Set([...(leadPicture ? [leadPicture] : []), ...pictureKeysIn(bodyHtml)]);
    if (missing.current.size > 0) setLoads((count) => count + 1);
  };
}
