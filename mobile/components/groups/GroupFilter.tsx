/** Narrows the Lead tab to one group. */
export function GroupFilter(_props: {
  churchId: string;
  groupId: string | undefined;
  onChange: (groupId: string | undefined) => void;
}) {
  return null;
}
