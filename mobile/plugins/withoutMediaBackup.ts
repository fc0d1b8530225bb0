import { CodeGenerator, type ConfigPlugin, withAppDelegate } from 'expo/config-plugins';

const EXCLUDE = `    var downloads = URL.documentsDirectory
    var values = URLResourceValues()
    values.isExcludedFromBackup = true
    try? downloads.setResourceValues(values)`;

/** The documents folder holds only what can be downloaded again, which must not fill a learner's iCloud. */
export const withoutMediaBackup: ConfigPlugin = (config) =>
  withAppDelegate(config, (changed) => {
    changed.modResults.contents = CodeGenerator.mergeContents({
      src: changed.modResults.contents,
      newSrc: EXCLUDE,
      tag: 'without-media-backup',
      anchor: /return super\.application\(application, didFinishLaunchingWithOptions/,
      offset: 0,
      comment: '//',
    }).contents;
    return changed;
  });
