import { router } from 'expo-router';
import BookOpen from 'lucide-react-native/icons/book-open';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import DownloadIcon from 'lucide-react-native/icons/download';
import { useState } from 'react';
import { CoverThumb } from '@/components/courses/Cover';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { EmptyState } from '@/components/ui/EmptyState';
import { Row } from '@/components/ui/Row';
import { Screen } from '@/components/ui/Screen';
import { Section } from '@/components/ui/Section';
import { useClient } from '@/hooks/client/useServices';
import { useDownloads } from '@/hooks/offline/useDownloads';
import { formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import type { Download } from '@/services/offline/downloads';
import { knowsMobileData } from '@/stores/connection';
import { DownloadProgress, DownloadSheet, WifiOnlySwitch } from './DownloadSheet';

function DownloadRow({ download }: { download: Download }) {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Row
        title={download.title}
        leading={<CoverThumb course={download} size={48} />}
        onPress={() => setOpen(true)}
      >
        <DownloadProgress download={download} />
      </Row>
      <DownloadSheet download={download} leadsToCourse open={open} onClose={() => setOpen(false)} />
    </>
  );
}

export function DownloadsScreen() {
  const t = useT();
  const { media } = useClient().library;
  const { wanted, playedBytes } = useDownloads();
  return (
    <Screen title={t('offline.downloads')} parent="/profile">
      <RowGroup>
        {knowsMobileData() && <WifiOnlySwitch />}
        {playedBytes > 0 && (
          <Row
            icon={CirclePlay}
            title={t('offline.played')}
            detail={t('offline.playedHelp', { size: formatSize(playedBytes) })}
            trailing={
              <Button
                label={t('common.clear')}
                look="secondary"
                compact
                onPress={() => media.trimPlayed(0)}
              />
            }
          />
        )}
      </RowGroup>
      {wanted.length > 0 ? (
        <Section title={t('offline.courses')} icon={BookOpen}>
          <RowGroup>
            {wanted.map((download) => (
              <DownloadRow key={download.id} download={download} />
            ))}
          </RowGroup>
        </Section>
      ) : (
        <EmptyState
          icon={DownloadIcon}
          title={t('offline.noDownloads')}
          message={t('offline.noDownloadsHelp')}
        >
          <Button label={t('common.goHome')} look="secondary" onPress={() => router.dismissTo('/')} />
        </EmptyState>
      )}
    </Screen>
  );
}
