const { CodeGenerator, withMainActivity } = require('expo/config-plugins');

/**
 * Sets Android's secure flag as the activity is created, before any JavaScript has run.
 * @type {import('expo/config-plugins').ConfigPlugin}
 */
module.exports = (config) =>
  withMainActivity(config, (mod) => {
    mod.modResults.contents = CodeGenerator.mergeContents({
      src: mod.modResults.contents,
      newSrc: '    window.addFlags(android.view.WindowManager.LayoutParams.FLAG_SECURE)',
      anchor: /super\.onCreate\(/,
      offset: 1,
      tag: 'secure-window',
      comment: '    //',
    }).contents;
    return mod;
  });
