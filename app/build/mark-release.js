const { withAppBuildGradle } = require('expo/config-plugins');

const NODE_FOR_A_RELEASE =
  'react.nodeExecutableAndArgs = ["node", "--env-file=" + rootProject.file("../build/release.env")]\n';

/** Xcode tells the bundler that it is making a release. This has Gradle, which bundles only for one, do so too. */
module.exports = (config) =>
  withAppBuildGradle(config, (gradle) => {
    gradle.modResults.contents =
      gradle.modResults.contents.replace(NODE_FOR_A_RELEASE, '') + NODE_FOR_A_RELEASE;
    return gradle;
  });
