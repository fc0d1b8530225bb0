/** Shows the name that the certificate will carry, with a way to change it. */
export function CertificateName() {
  return null;
}
