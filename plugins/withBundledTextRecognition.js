const { withAppBuildGradle } = require('expo/config-plugins');

const MODEL_DEPENDENCY_BLOCK = `
dependencies {
    implementation("com.google.mlkit:text-recognition:16.0.1")
}
`;

/**
 * Bundles ML Kit's text recognition model on Android. expo-text-extractor alone downloads the
 * model on first use, so the first scan of a fresh install would fail offline.
 *
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = function withBundledTextRecognition(config) {
  return withAppBuildGradle(config, (gradleConfig) => {
    if (!gradleConfig.modResults.contents.includes(MODEL_DEPENDENCY_BLOCK)) {
      gradleConfig.modResults.contents += MODEL_DEPENDENCY_BLOCK;
    }
    return gradleConfig;
  });
};
