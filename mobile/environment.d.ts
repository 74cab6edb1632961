declare namespace NodeJS {
  interface ProcessEnv {
    /** The backend's base URL. Expo inlines it when the app is bundled. */
    EXPO_PUBLIC_API_URL?: string;
  }
}
