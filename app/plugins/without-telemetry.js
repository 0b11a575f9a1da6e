const { AndroidConfig, withAndroidManifest } = require('expo/config-plugins');

// ML Kit, which reads barcodes on Android, and Firebase report usage through Google's data transport.
// Without this service the transport finds no backend to send to.
const BACKEND_DISCOVERY = 'com.google.android.datatransport.runtime.backends.TransportBackendDiscovery';

module.exports = (config) =>
  withAndroidManifest(config, (mod) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(
      AndroidConfig.Manifest.ensureToolsAvailable(mod.modResults),
    );
    const others = (application.service ?? []).filter(({ $ }) => $['android:name'] !== BACKEND_DISCOVERY);
    application.service = [...others, { $: { 'android:name': BACKEND_DISCOVERY, 'tools:node': 'remove' } }];
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_data_collection_default_enabled',
      'false',
    );
    AndroidConfig.Manifest.addMetaDataItemToMainApplication(
      application,
      'firebase_messaging_auto_init_enabled',
      'false',
    );
    return mod;
  });
