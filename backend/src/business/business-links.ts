import type { BusinessQuery } from './business-directory';

/** Returns an http(s) URL or nothing. Mappers often omit the scheme: "www.example.com". */
export function toWebUrl(text: string | null): string | undefined {
  if (!text) return undefined;
  const url = URL.parse(/^[\w-]+\.[\w.-]+(\/|$)/.test(text) ? `https://${text}` : text);
  return url && ['http:', 'https:'].includes(url.protocol) ? url.href : undefined;
}

export function fillReviewUrlTemplate(template: string, business: BusinessQuery): string {
  return template.replace(/\{(name|lat|lon)\}/g, (_placeholder, key: keyof BusinessQuery) =>
    encodeURIComponent(business[key]),
  );
}
