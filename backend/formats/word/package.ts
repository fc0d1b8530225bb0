import path from 'node:path/posix';
import { MEGABYTE } from '@pathlamp/domain/media';
import { message } from '@pathlamp/locales/message';
import { invalid, Refusal } from '../../refusal';
import { unpackWithin } from '../zip';
import { findAll, readXml } from './xml';

const MAX_UNPACKED_MB = 100;

function unzip(bytes: Uint8Array) {
  try {
    const parts = unpackWithin(bytes, MAX_UNPACKED_MB * MEGABYTE, () => true);
    if (parts) return parts;
  } catch {
    throw invalid(message('imports.errors.damaged'));
  }
  throw new Refusal(413, 'too_large', message('imports.errors.unpacksTooLarge', { max: MAX_UNPACKED_MB }));
}

/** What one part refers to, by id: another part's name, or a web address. */
export type Relations = Map<string | undefined, { kind: string; target: string }>;

/** A .docx file is a zip of parts that name one another. */
export function openPackage(bytes: Uint8Array) {
  const parts = unzip(bytes);

  function relationsOf(name: string): Relations {
    const { dir, base } = path.parse(name);
    const listed = findAll(readXml(parts.get(path.join(dir, '_rels', `${base}.rels`))), 'Relationship');
    return new Map(
      listed.map(({ attributes: { Id, Type = '', Target = '', TargetMode } }) => [
        Id,
        {
          kind: path.basename(Type),
          target: TargetMode === 'External' ? Target : path.resolve('/', dir, Target).slice(1),
        },
      ]),
    );
  }

  function partOf(relations: Relations, wanted: string) {
    const name = [...relations.values()].find(({ kind }) => kind === wanted)?.target ?? `word/${wanted}.xml`;
    return { bytes: parts.get(name), relations: relationsOf(name) };
  }

  const main = partOf(relationsOf(''), 'officeDocument');
  return { parts, main, part: (kind: string) => partOf(main.relations, kind) };
}
