import { mediaApi } from '@pathlamp/domain/media';
import { randomUUID } from 'expo-crypto';
import { useNavigation } from 'expo-router';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { type DefaultValues, type FieldValues, type Resolver, useForm } from 'react-hook-form';
import { useClient } from '@/hooks/client/useServices';
import { createDraftWriter } from '@/services/editor/draftWriter';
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
  mediaKeysOf?: (values: Values) => (string | null | undefined)[];
}

/**
 * A form whose every change is stored on the device. Without changes it follows what the server has;
 * with them it stays on the version that they were begun from, so that a clash shows on saving.
 */
export function useDraftForm<Values extends FieldValues>({
  saved,
  stored,
  resolver,
  mediaKeysOf = () => [],
}: DraftFormOptions<Values>) {
  const client = useClient();
  const storage = useDraftStorage<Values>();
  const [draft, setDraft] = useState(stored.draft);
  // An upload or a save reports long after the render that began it.
  const latest = useRef(draft);
  const navigation = useNavigation<{ setParams: (params: { branch: string }) => void }>();
  const [write] = useState(() =>
    createDraftWriter(storage, stored, (branch) => navigation.setParams({ branch })),
  );
  const [onDevice, setOnDevice] = useState(true);
  const [discards, setDiscards] = useState(0);
  const base = draft?.base ?? saved;
  const { values } = draft ?? saved;
  const form = useForm({ resolver, defaultValues: values as DefaultValues<Values> });

  function store(next: Draft<Values> | undefined) {
    latest.current = next;
    setDraft(next);
    write(next).then(
      () => setOnDevice(true),
      () => setOnDevice(!next),
    );
  }

  function change(part: Partial<Draft<Values>>) {
    const next = { ...(latest.current ?? { id: randomUUID(), base: saved, values: saved.values }), ...part };
    if (next.uploading || Object.keys(changesBetween(next.base.values, next.values)).length > 0) store(next);
    else if (latest.current) store(undefined);
  }

  /** A field that has been put back is among them if a save whose reply was lost may have changed it. */
  function changesIn(valid: Values) {
    const sent = Object.entries(valid).filter(([field]) => draft?.sent?.includes(field));
    return { ...Object.fromEntries(sent), ...changesBetween(base.values, valid) } as Partial<Values>;
  }

  function beginSave(valid: Values) {
    const changes = changesIn(valid);
    change({ sent: Object.keys(changes), refused: false });
    return changes;
  }

  function giveBackUpload(next: Values) {
    const kept = [...mediaKeysOf(next), ...mediaKeysOf(base.values)];
    for (const key of mediaKeysOf(values)) {
      // Should this fail, the server's sweep takes the file later.
      if (key && !kept.includes(key)) client.call(mediaApi.discard, { key }).catch(() => undefined);
    }
  }

  const onChange = useEffectEvent((next: Values) => {
    giveBackUpload(next);
    change({ values: { ...next } });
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
    id: draft && (draft.id ?? `${stored.name}.${base.version}`),
    /** The file that was being sent when the app last closed, until that has been dealt with. */
    unfinishedUpload: draft?.uploading,
    noteUpload: (uploading: string | undefined) => change({ uploading }),
    changesIn,
    /** Gives the fields to send, and remembers that they were. */
    beginSave,
    markSaved: () => store(undefined),
    markRefused: () => change({ refused: true }),
    discard: () => {
      giveBackUpload(saved.values);
      store(undefined);
      setDiscards(discards + 1);
    },
  };
}

export type DraftForm<Values extends FieldValues> = ReturnType<typeof useDraftForm<Values>>;
