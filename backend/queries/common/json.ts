/** Nests a list of columns as one JSON object, so that each shape's columns are written once. */
export function objectOf(columns: string) {
  return `(SELECT to_json(shape) FROM (SELECT ${columns}) shape)`;
}
