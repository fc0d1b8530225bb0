export function serverOrigin() {
  return window.location.origin;
}
