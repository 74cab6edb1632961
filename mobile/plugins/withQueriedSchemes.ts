import { type ConfigPlugin, withAndroidManifest, withInfoPlist } from 'expo/config-plugins';

/** Declares the URL schemes that `canOpenURL` may ask about. Both systems hide undeclared ones. */
const withQueriedSchemes: ConfigPlugin<string[]> = (config, schemes) => {
  const iosConfig = withInfoPlist(config, (plistConfig) => {
    plistConfig.modResults.LSApplicationQueriesSchemes = schemes;
    return plistConfig;
  });
  return withAndroidManifest(iosConfig, (manifestConfig) => {
    manifestConfig.modResults.manifest.queries.push({
      intent: schemes.map((scheme) => ({
        action: [{ $: { 'android:name': 'android.intent.action.VIEW' } }],
        data: [{ $: { 'android:scheme': scheme } }],
      })),
    });
    return manifestConfig;
  });
};

export default withQueriedSchemes;
