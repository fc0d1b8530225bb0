import type { TFunction } from 'i18next';
import type * as en from './en';

export type Catalogue = typeof en;
export type Translate = TFunction;

declare module 'i18next' {
  interface CustomTypeOptions {
    resources: { translation: Catalogue };
  }
}

type ErrorKey = {
  [Feature in keyof Catalogue]: Catalogue[Feature] extends { errors: infer Errors }
    ? `${Feature}.errors.${keyof Errors & string}`
    : never;
}[keyof Catalogue];

type WithoutPlural<Key> = Key extends `${infer Base}_${string}` ? Base : Key;

export type FieldName = keyof Catalogue['fields'];
export type Thing = keyof Catalogue['notFound'];

type MessageKey =
  | WithoutPlural<ErrorKey>
  | `notFound.${Thing}`
  | `fields.${FieldName}.${'required' | 'notText' | 'tooShort' | 'tooLong'}`;

/** A key with its parameters, yet to be put into words. It is a string, so that it can travel as an error's message. */
export type Message = string & { readonly untranslated: true };

const MARK = 'message:';

export function message(key: MessageKey, parameters: Record<string, string | number> = {}) {
  return (MARK + JSON.stringify([key, parameters])) as Message;
}

/** A schema's message is a `Message` only if the schema gave one. */
export function translate(t: Translate, text: string) {
  if (!text.startsWith(MARK)) return t('common.notValid');
  const [key, parameters] = JSON.parse(text.slice(MARK.length)) as [string, object];
  return (t as unknown as (key: string, parameters: object) => string)(key, parameters);
}
