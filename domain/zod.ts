// The parts of zod that the app is given. mobile/metro.transformer.js leaves the rest out of its bundles.
export type * from 'zod';
export {
  array,
  boolean,
  coerce,
  custom,
  discriminatedUnion,
  enum,
  guid,
  int,
  int32,
  iso,
  literal,
  number,
  object,
  preprocess,
  string,
  stringbool,
  tuple,
  union,
} from 'zod';
