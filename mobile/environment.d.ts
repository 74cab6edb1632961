declare namespace NodeJS {
  interface ProcessEnv {
    // Expo inlines these when the app is bundled.
    EXPO_PUBLIC_API_URL?: string;
    EXPO_PUBLIC_APP_URL?: string;
    EXPO_PUBLIC_CONTACT_EMAIL?: string;
    // Read when the Android project is generated.
    ANDROID_MAPS_API_KEY?: string;
  }
}
