import { COVER_NAMES } from '@pathlamp/domain/covers/art';
import { View } from 'react-native';
import { DrawnCover } from '@/components/courses/DrawnCover';
import { ErrorNotice } from '@/components/ui/Notice';
import { Sheet } from '@/components/ui/Sheet';
import { Spinner } from '@/components/ui/Spinner';
import { Touchable } from '@/components/ui/Touchable';
import { useDrawnCover } from '@/hooks/editor/useCopies';
import { useT } from '@/lib/i18n';

export function CoverGallery({
  onChosen,
  onClose,
}: {
  onChosen: (key: string) => void;
  onClose: () => void;
}) {
  const t = useT();
  const take = useDrawnCover();

  function onSuccess({ key }: { key: string }) {
    onChosen(key);
    onClose();
  }

  return (
    <Sheet open title={t('covers.choose')} onClose={onClose}>
      <ErrorNotice error={take.error} />
      <View className="flex-row flex-wrap gap-3">
        {COVER_NAMES.map((name) => (
          <Touchable
            key={name}
            aria-label={t(`covers.names.${name}`)}
            className="h-24 grow basis-2/5 items-center justify-center overflow-hidden rounded-input"
            onPress={() => take.isPending || take.mutate({ name }, { onSuccess })}
          >
            <View aria-hidden className="absolute inset-0">
              <DrawnCover name={name} />
            </View>
            {take.isPending && take.variables.name === name && <Spinner tone="white" />}
          </Touchable>
        ))}
      </View>
    </Sheet>
  );
}
