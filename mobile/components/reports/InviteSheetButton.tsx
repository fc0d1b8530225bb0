/** Shares a sheet with the invite code and its QR. */
export function InviteSheetButton(_props: { churchName: string; inviteCode: string; groupName?: string }) {
  return null;
}
