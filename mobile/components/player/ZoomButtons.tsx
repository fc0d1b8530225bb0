import ZoomIn from 'lucide-react-native/icons/zoom-in';
import ZoomOut from 'lucide-react-native/icons/zoom-out';
import { IconButton } from '@/components/ui/IconButton';
import { useT } from '@/lib/i18n';

export const MAX_ZOOM = 4;
const STEP = 0.75;

export interface Zoom {
  zoom: number;
  onZoom: (zoom: number) => void;
}

export function ZoomButtons({ zoom, onZoom, look }: Zoom & { look?: 'scrim' }) {
  const t = useT();
  return (
    <>
      <IconButton
        icon={ZoomOut}
        label={t('player.zoomOut')}
        look={look}
        disabled={zoom <= 1}
        onPress={() => onZoom(Math.max(1, zoom - STEP))}
      />
      <IconButton
        icon={ZoomIn}
        label={t('player.zoomIn')}
        look={look}
        disabled={zoom >= MAX_ZOOM}
        onPress={() => onZoom(Math.min(MAX_ZOOM, zoom + STEP))}
      />
    </>
  );
}
