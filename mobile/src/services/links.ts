export interface LinkService {
  /** Opens an http(s) page in the in-app browser. */
  openWebPage: (url: string) => Promise<void>;
  /** Whether some app handles a `mailto:` or `tel:` URL. */
  canOpenUrl: (url: string) => Promise<boolean>;
  /** Hands a `mailto:` or `tel:` URL to its app. Rejects when there is none. */
  openUrl: (url: string) => Promise<void>;
}
