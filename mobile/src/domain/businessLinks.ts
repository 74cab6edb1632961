const EXTENSION_PATTERN = /\s*(?:ext\.?|x)\s*\d+\s*$/i;
const DIALABLE_PATTERN = /^\+?\d{3,15}$/;
const BARE_HOST_PATTERN = /^[\w-]+(\.[\w-]+)+(\/|$)/;

export interface WebLink {
  url: string;
  /** The host without "www.". */
  siteName: string;
}

/**
 * Returns a `tel:` URL for the first number in map data's free-text `phone`, or null if that is not
 * a plain number. Dialer codes such as `*#06#` never pass.
 */
export function toPhoneUrl(phone: string): string | null {
  const [firstNumber = ''] = phone.split(/[;,]| or /);
  const dialable = firstNumber
    .replace(/^\s*(?:tel|phone)\W*?(?=[+(\d])/i, '')
    .replace(EXTENSION_PATTERN, '')
    // "+44 (0)20": the trunk prefix is not dialled after a country code.
    .replace(/(\+[\d\s]+)\(0\)/, '$1')
    .replace(/[\s()./\u2010-\u2015-]/g, '');
  return DIALABLE_PATTERN.test(dialable) ? `tel:${dialable}` : null;
}

/** Returns null for anything but an http(s) address. A bare host, common in map data, gets https. */
export function toWebLink(address: string): WebLink | null {
  const text = address.trim();
  try {
    const { protocol, href, hostname } = new URL(
      BARE_HOST_PATTERN.test(text) ? `https://${text}` : text,
    );
    const isWebPage = protocol === 'https:' || protocol === 'http:';
    return isWebPage ? { url: href, siteName: hostname.replace(/^www\./, '') } : null;
  } catch {
    return null;
  }
}
