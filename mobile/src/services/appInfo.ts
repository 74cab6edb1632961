/** Fixed when the app is built. */
export interface AppInfo {
  version: string;
  contactEmail: string;
  /** Where to get the app. */
  appUrl?: string;
}
