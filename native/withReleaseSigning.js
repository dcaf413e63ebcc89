const { CodeGenerator, withAppBuildGradle } = require('expo/config-plugins');

// Without the properties the template's debug key stays, so a release can still be tried locally.
const SIGNING = `
if (project.hasProperty('UPLOAD_FILE')) {
    android {
        signingConfigs {
            upload {
                storeFile = file(project.property('UPLOAD_FILE'))
                storePassword = project.property('UPLOAD_PASSWORD')
                keyAlias = 'upload'
                keyPassword = project.property('UPLOAD_PASSWORD')
            }
        }
        buildTypes.release.signingConfig = signingConfigs.upload
    }
}
`;

/**
 * Signs an Android release with the key that the Gradle properties name.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: SIGNING,
      anchor: /^dependencies \{/,
      offset: 0,
      tag: 'release-signing',
      comment: '//',
    }).contents;
    return mod;
  });
