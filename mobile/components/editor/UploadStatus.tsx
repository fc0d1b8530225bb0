import ImageOff from 'lucide-react-native/icons/image-off';
import RotateCw from 'lucide-react-native/icons/rotate-cw';
import X from 'lucide-react-native/icons/x';
import { Linking, View } from 'react-native';
import { MEDIA_ICONS } from '@/components/courses/LessonRow';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Notice } from '@/components/ui/Notice';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { Row } from '@/components/ui/Row';
import { Spinner } from '@/components/ui/Spinner';
import type { Sending } from '@/hooks/media/useUpload';
import { formatPercent, formatSize } from '@/lib/format';
import { useT } from '@/lib/i18n';
import { isRetryable, messageOf } from '@/services/api/errors';
import { ShrinkOffer } from './ShrinkOffer';

/** An upload that is under way, or why it didn't happen. */
export function UploadStatus({ upload }: { upload: Sending }) {
  const t = useT();
  const { state, cancel } = upload;
  if (state.phase === 'idle') return null;
  if (state.phase === 'oversized') return <ShrinkOffer file={state.file} upload={upload} />;

  if (state.phase === 'denied') {
    return (
      <Notice
        tone="idle"
        icon={ImageOff}
        title={t('editor.media.denied')}
        message={t('editor.media.deniedHelp')}
      >
        <Button
          label={t('editor.media.openSettings')}
          look="plain"
          compact
          onPress={() => Linking.openSettings()}
        />
        <Button
          label={t('editor.media.fromFiles')}
          look="plain"
          compact
          onPress={() => upload.pickFromFiles(state.kind)}
        />
      </Notice>
    );
  }

  const dismiss = <Button label={t('editor.media.dismiss')} look="plain" compact onPress={cancel} />;
  if (state.phase === 'interrupted') {
    return (
      <Notice
        tone="danger"
        title={t('editor.media.failed', { name: state.name })}
        message={t('editor.media.interrupted')}
      >
        {dismiss}
      </Notice>
    );
  }

  if (state.phase === 'failed') {
    const { file, error } = state;
    const title = file ? t('editor.media.failed', { name: file.name }) : t('editor.media.notOpened');
    return (
      <Notice tone="danger" title={title} message={messageOf(error)}>
        {file && isRetryable(error) && (
          <Button
            label={t('common.retry')}
            icon={RotateCw}
            look="plain"
            compact
            onPress={() => upload.send(file)}
          />
        )}
        {dismiss}
      </Notice>
    );
  }

  const shrinking = state.phase === 'shrinking';
  const stop = (
    <IconButton
      icon={X}
      label={t(shrinking ? 'editor.shrink.cancel' : 'editor.media.cancel')}
      tone="soft"
      className="-mr-2"
      onPress={cancel}
    />
  );
  if (state.phase === 'picking') {
    return (
      <Card>
        <Row title={t('editor.media.preparing')} leading={<Spinner />} trailing={stop} />
      </Card>
    );
  }

  const { name, bytes, kind } = state.file;
  const sent = shrinking ? 0 : Math.min(state.sentBytes, bytes);
  const percent = shrinking ? state.percent : Math.floor((100 * sent) / Math.max(1, bytes));
  return (
    <Card>
      <Row
        icon={MEDIA_ICONS[kind]}
        title={name}
        detail={
          shrinking
            ? t('editor.shrink.working', { percent: formatPercent(percent) })
            : t('editor.media.sent', { sent: formatSize(sent), total: formatSize(bytes), percent })
        }
        trailing={stop}
      >
        <View className="pt-1.5">
          <ProgressBar
            percent={percent}
            label={t(shrinking ? 'editor.shrink.progress' : 'editor.media.progress')}
          />
        </View>
      </Row>
    </Card>
  );
}
