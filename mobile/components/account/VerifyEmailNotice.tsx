/** Asks someone whose address is unverified to enter their code. */
export function VerifyEmailNotice() {
  return null;
}
