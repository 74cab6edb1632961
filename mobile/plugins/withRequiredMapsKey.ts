import { type ConfigPlugin, withAndroidManifest } from 'expo/config-plugins';

/** Runs only when the Android project is generated, since iOS and Expo Go need no key. */
const withRequiredMapsKey: ConfigPlugin = (config) =>
  withAndroidManifest(config, (manifestConfig) => {
    if (!process.env.ANDROID_MAPS_API_KEY) {
      throw new Error(
        'ANDROID_MAPS_API_KEY is not set. Without it, opening a map crashes the Android app.',
      );
    }
    return manifestConfig;
  });

export default withRequiredMapsKey;
