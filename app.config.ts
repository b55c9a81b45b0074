import type { ConfigContext, ExpoConfig } from "expo/config";
import englishTexts from "./assets/locales/en.json";

/** Permissions that libraries declare and the app does not use. */
const BLOCKED_ANDROID_PERMISSIONS = [
  "android.permission.ACCESS_BACKGROUND_LOCATION",
  // Coordinates are rounded to about 1 km anyway.
  "android.permission.ACCESS_FINE_LOCATION",
  "android.permission.ACCESS_WIFI_STATE",
  "android.permission.ACTIVITY_RECOGNITION",
  "android.permission.READ_EXTERNAL_STORAGE",
  "android.permission.RECORD_AUDIO",
  "android.permission.SYSTEM_ALERT_WINDOW",
  "android.permission.WRITE_EXTERNAL_STORAGE",
  "com.google.android.c2dm.permission.RECEIVE",
  "com.google.android.finsky.permission.BIND_GET_INSTALL_REFERRER_SERVICE",
  "com.google.android.gms.permission.AD_ID",
];

/** Adds the config plugins and the build settings of .env.example to app.json. */
export default function getAppConfig({ config }: ConfigContext): Partial<ExpoConfig> {
  const { NSLocationWhenInUseUsageDescription, NSMotionUsageDescription } = englishTexts.ios;
  return {
    ...config,
    android: { ...config.android, blockedPermissions: BLOCKED_ANDROID_PERMISSIONS },
    extra: {
      map: {
        hasAndroidKey: Boolean(process.env.GOOGLE_MAPS_ANDROID_KEY),
        hasIosKey: Boolean(process.env.GOOGLE_MAPS_IOS_KEY),
        radarIndexUrl: process.env.RADAR_INDEX_URL,
        satelliteWmsUrl: process.env.SATELLITE_WMS_URL,
        satelliteWmsLayer: process.env.SATELLITE_WMS_LAYER,
      },
    },
    plugins: [
      // Mods run in reverse order, so the first plugin sees the changes of all the others.
      "./plugins/withoutUnusedCapabilities",
      "./plugins/withoutKeyForwarding",
      "./plugins/withAsyncStorageSize",
      "./plugins/withWidgets",
      [
        "expo-splash-screen",
        { image: "./assets/splash.png", imageWidth: 200, backgroundColor: config.backgroundColor },
      ],
      ["expo-localization", { supportedLocales: Object.keys(config.locales ?? {}) }],
      [
        "expo-location",
        {
          locationWhenInUsePermission: NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: NSMotionUsageDescription,
        },
      ],
      ["expo-sensors", { motionPermission: NSMotionUsageDescription }],
      [
        "expo-audio",
        { microphonePermission: false, recordAudioAndroid: false, enableBackgroundPlayback: false },
      ],
      // Its backup rules keep the database and the keys out of Android's device transfer, which ignores `allowBackup`.
      ["expo-secure-store", { faceIDPermission: false, configureAndroidBackup: true }],
      ["expo-notifications", { icon: "./assets/notification.png" }],
      "expo-background-task",
      [
        "react-native-maps",
        {
          androidGoogleMapsApiKey: process.env.GOOGLE_MAPS_ANDROID_KEY,
          iosGoogleMapsApiKey: process.env.GOOGLE_MAPS_IOS_KEY,
        },
      ],
    ],
  };
}
