export interface MailDraft {
  subject: string;
  body: string;
}

function encodeField(text: string): string {
  return encodeURIComponent(
    text
      .replace(/[\ud800-\udfff]/gu, '\ufffd') // encodeURIComponent throws on a lone surrogate.
      .replace(/\r\n?|\n/g, '\r\n'), // RFC 6068 requires CRLF.
  );
}

export function buildMailtoUrl(address: string, { subject, body }: MailDraft): string {
  const recipient = address.split('@').map(encodeField).join('@');
  return `mailto:${recipient}?subject=${encodeField(subject)}&body=${encodeField(body)}`;
}
