const MAX_LINK_LENGTH = 2000;

/** The only addresses that a lesson may link to. */
export function isLessonLink(address: string) {
  return address.length <= MAX_LINK_LENGTH && /^(https?:\/\/|mailto:|tel:)\S/i.test(address);
}

/** Makes a link of a web address, email address or phone number as a person types it. */
export function linkFrom(typed: string) {
  const text = typed.trim();
  if (isLessonLink(text)) return text;
  if (/^\+?[\d ()-]{6,20}$/.test(text)) return `tel:${text.replace(/[ ()-]/g, '')}`;
  if (/^[^\s@:/]+@[^\s@:/]+$/.test(text)) return `mailto:${text}`;
  return /^[^\s:/.]+\.\S+$/.test(text) ? `https://${text}` : undefined;
}

/** Whether text should become a link unasked. A missing space makes "love.So" or "pray.in" look like an address too. */
export function isPlainlyAnAddress(text: string) {
  return (
    /^(https?:\/\/|mailto:|www\.)|@/i.test(text) ||
    /^[^/]+\.(com|org|net|edu|gov|(co|com|org|ac)\.[a-z]{2})([/?#:]|$)/.test(text)
  );
}
