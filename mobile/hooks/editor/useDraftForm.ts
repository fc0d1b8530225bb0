import { mediaApi } from '@pathlamp/domain/media';
import { useEffect, useEffectEvent, useState } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, useForm } from 'react-hook-form';
import { useClient } from '@/hooks/client/useServices';
import { type Draft, type Saved, type StoredDraft, useDraftStorage } from './useDrafts';

export function changesBetween<Values extends FieldValues>(before: Values, after: Values) {
  const changed = Object.entries(after).filter(
    ([field, value]) => JSON.stringify(value) !== JSON.stringify(before[field]),
  );
  return Object.fromEntries(changed) as Partial<Values>;
}

interface DraftFormOptions<Values extends FieldValues> {
  saved: Saved<Values>;
  stored: StoredDraft<Values>;
  resolver: Resolver<Values>;
  mediaKeyOf?: (values: Values) => string | null | undefined;
}

/**
 * A form whose every change is stored on the device. Without changes it follows what the server has;
 * with them it stays on the version that they were begun from, so that a clash shows on saving.
 */
export function useDraftForm<Values extends FieldValues>({
  saved,
  stored,
  resolver,
  mediaKeyOf = () => null,
}: DraftFormOptions<Values>) {
  const client = useClient();
  const storage = useDraftStorage<Values>();
  const [draft, setDraft] = useState(stored.draft);
  const [onDevice, setOnDevice] = useState(true);
  const [discards, setDiscards] = useState(0);
  const base = draft?.base ?? saved;
  const { values } = draft ?? saved;
  const form = useForm({ resolver, defaultValues: values as DefaultValues<Values> });

  function store(next: Draft<Values> | undefined) {
    setDraft(next);
    (next ? storage.write(stored.name, next) : storage.remove([stored.name])).then(
      () => setOnDevice(true),
      () => setOnDevice(!next),
    );
  }

  function giveBackUpload(next: Values) {
    const key = mediaKeyOf(values);
    if (!key || key === mediaKeyOf(next) || key === mediaKeyOf(base.values)) return;
    // Should this fail, the server's sweep takes the file later.
    client.call(mediaApi.discard, { key }).catch(() => undefined);
  }

  const onChange = useEffectEvent((next: Values) => {
    giveBackUpload(next);
    if (Object.keys(changesBetween(base.values, next)).length > 0) store({ base, values: { ...next } });
    else if (draft) store(undefined);
  });
  useEffect(
    () => form.subscribe({ formState: { values: true }, callback: (state) => onChange(state.values) }),
    [form],
  );

  const revision = `${base.version}.${discards}`;
  const showSaved = useEffectEvent(() => draft ?? form.reset(saved.values));
  useEffect(() => void showSaved(), [revision]);

  return {
    form,
    values,
    base,
    saved,
    /** Changes whenever the values are replaced by something other than typing. */
    revision,
    dirty: draft !== undefined,
    onDevice,
    markSaved: () => store(undefined),
    discard: () => {
      giveBackUpload(saved.values);
      store(undefined);
      setDiscards(discards + 1);
    },
  };
}

export type DraftForm<Values extends FieldValues> = ReturnType<typeof useDraftForm<Values>>;
