import type { FieldValues } from 'react-hook-form';
import { View } from 'react-native';
import { Button } from '@/components/ui/Button';
import { Sheet } from '@/components/ui/Sheet';
import { SheetActions } from '@/components/ui/SheetActions';
import { Text } from '@/components/ui/Text';
import { changesBetween, type DraftForm } from '@/hooks/editor/useDraftForm';
import { useT } from '@/lib/i18n';
import { isRefusal } from '@/services/api/errors';

/** Each field's name, how it now reads, and any parts that have been deleted from it. */
export type Describe<Values> = (
  values: Values,
  before: Values,
) => Record<keyof Values, [label: string, text: string, deleted?: string[]]>;

interface ConflictSheetProps<Values extends FieldValues> {
  draft: DraftForm<Values>;
  saving: { error: unknown; reset: () => void };
  describe: Describe<Values>;
  /** Saves the draft over this newer version. */
  onOverwrite: (version: number) => unknown;
}

/** Opens once a save has been refused as stale and the newer version has arrived. */
export function ConflictSheet<Values extends FieldValues>({
  draft,
  saving,
  describe,
  onOverwrite,
}: ConflictSheetProps<Values>) {
  const t = useT();
  const { base, saved } = draft;
  const refused = isRefusal(saving.error, 'stale_version');
  if (!refused || saved.version === base.version) return null;

  function changesIn(values: Values, title: string) {
    const changes = changesBetween(base.values, values);
    const lines = Object.entries(describe(values, base.values)).filter(([field]) => field in changes);
    return (
      <View className="gap-2 rounded-input border border-line p-3">
        <Text variant="label" tone="gold-ink" heading={3}>
          {title}
        </Text>
        {lines.length === 0 && <Text tone="soft">{t('editor.conflict.nothing')}</Text>}
        {lines.map(([field, [label, text, deleted = []]]) => (
          <View key={field}>
            <Text variant="meta">{label}</Text>
            {text ? <Text>{text}</Text> : null}
            {deleted.length > 0 && (
              <View className="mt-1.5 rounded-input bg-danger-wash p-2.5">
                <Text variant="control" tone="danger">
                  {t('editor.conflict.deleted')}
                </Text>
                <Text variant="small" tone="danger" className="line-through">
                  {deleted.join('\n')}
                </Text>
              </View>
            )}
          </View>
        ))}
      </View>
    );
  }

  function takeTheirs() {
    saving.reset();
    draft.discard();
  }

  return (
    <Sheet open title={t('editor.conflict.title')} onClose={saving.reset}>
      <Text tone="soft">{t('editor.conflict.help')}</Text>
      {changesIn(saved.values, t('editor.conflict.theirs'))}
      {changesIn(draft.values, t('editor.conflict.yours'))}
      <SheetActions>
        <Button label={t('editor.conflict.keepMine')} onPress={() => onOverwrite(saved.version)} />
        <Button label={t('editor.conflict.takeTheirs')} look="danger" onPress={takeTheirs} />
        <Button label={t('editor.conflict.keepEditing')} look="plain" onPress={saving.reset} />
      </SheetActions>
    </Sheet>
  );
}
