/** Adds the values of app.json that belong to the operator. docs/phone-builds.md describes each variable. */
module.exports = ({ config }) => ({
  ...config,
  ios: { ...config.ios, bundleIdentifier: process.env.IOS_BUNDLE_ID ?? config.ios.bundleIdentifier },
  android: {
    ...config.android,
    package: process.env.ANDROID_PACKAGE ?? config.android.package,
    googleServicesFile: process.env.GOOGLE_SERVICES_FILE,
  },
});
