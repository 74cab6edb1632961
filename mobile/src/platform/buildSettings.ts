import * as v from 'valibot';

const HTTP_URL_PATTERN = /^https?:\/\/[^\s/?#]+\S*$/;

export interface BuildSettings {
  apiUrl: string;
  contactEmail: string;
  appUrl: string | undefined;
}

const requiredSchema = v.string('is not set');
const urlSchema = v.pipe(
  requiredSchema,
  v.regex(HTTP_URL_PATTERN, ({ received }) => `must be an http(s) URL, but is ${received}`),
);

const environmentSchema = v.object({
  EXPO_PUBLIC_API_URL: v.pipe(
    urlSchema,
    v.check(
      (url) => process.env.NODE_ENV !== 'production' || !url.startsWith('http:'),
      'must use https, since a release build blocks cleartext requests',
    ),
  ),
  EXPO_PUBLIC_CONTACT_EMAIL: v.pipe(
    requiredSchema,
    v.email(({ received }) => `must be one email address, but is ${received}`),
  ),
  EXPO_PUBLIC_APP_URL: v.optional(urlSchema),
});

/** Throws on a missing or malformed variable. metro.config.ts calls it to fail the build. */
export function readBuildSettings(): BuildSettings {
  // Expo inlines a variable only where `process.env.NAME` is written out. Empty counts as unset.
  const { success, output, issues } = v.safeParse(environmentSchema, {
    EXPO_PUBLIC_API_URL: process.env.EXPO_PUBLIC_API_URL || undefined,
    EXPO_PUBLIC_CONTACT_EMAIL: process.env.EXPO_PUBLIC_CONTACT_EMAIL || undefined,
    EXPO_PUBLIC_APP_URL: process.env.EXPO_PUBLIC_APP_URL || undefined,
  });
  if (!success) {
    const causes = issues.map((issue) => `${v.getDotPath(issue)} ${issue.message}`);
    throw new Error(
      `Invalid build settings: ${causes.join('; ')}. See docs/building-for-phones.md.`,
    );
  }
  return {
    apiUrl: output.EXPO_PUBLIC_API_URL,
    contactEmail: output.EXPO_PUBLIC_CONTACT_EMAIL,
    appUrl: output.EXPO_PUBLIC_APP_URL,
  };
}
