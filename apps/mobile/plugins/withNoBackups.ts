import {
  AndroidConfig,
  type ConfigPlugin,
  withAndroidManifest,
  withAppDelegate,
} from 'expo/config-plugins';

import { withAndroidFile } from './androidFile';

const DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];
const EXCLUDE_ALL = DOMAINS.map((domain) => `    <exclude domain="${domain}" path="."/>`).join(
  '\n',
);
const EXTRACTION_RULES = `<?xml version="1.0" encoding="utf-8"?>
<data-extraction-rules>
  <cloud-backup>
${EXCLUDE_ALL}
  </cloud-backup>
  <device-transfer>
${EXCLUDE_ALL}
  </device-transfer>
</data-extraction-rules>
`;

const LAUNCH = /didFinishLaunchingWithOptions[^{]*\{\n/;
const EXCLUDE_FOLDERS = `    // Vaults and flags stay out of iCloud and computer backups.
    for name in ["SQLite", "mmkv"] {
      var folder = FileManager.default.urls(for: .documentDirectory, in: .userDomainMask)[0]
        .appendingPathComponent(name, isDirectory: true)
      var values = URLResourceValues()
      values.isExcludedFromBackup = true
      try? FileManager.default.createDirectory(at: folder, withIntermediateDirectories: true)
      try? folder.setResourceValues(values)
    }

`;

/** From Android 12, allowBackup="false" no longer stops a transfer to a new phone. */
const withExtractionRules: ConfigPlugin = (config) =>
  withAndroidManifest(
    withAndroidFile(config, 'main/res/xml/extraction_rules.xml', EXTRACTION_RULES),
    (mod) => {
      const application = AndroidConfig.Manifest.getMainApplicationOrThrow(mod.modResults);
      application.$['android:dataExtractionRules'] = '@xml/extraction_rules';
      return mod;
    },
  );

const withExcludedFolders: ConfigPlugin = (config) =>
  withAppDelegate(config, (mod) => {
    const source = mod.modResults.contents.replace(EXCLUDE_FOLDERS, '');
    if (!LAUNCH.test(source)) throw new Error('AppDelegate has no launch method to extend');
    mod.modResults.contents = source.replace(LAUNCH, `$&${EXCLUDE_FOLDERS}`);
    return mod;
  });

/** Keeps the app's files out of system backups. Without their keys they could not be opened anyway. */
export const withNoBackups: ConfigPlugin = (config) =>
  withExcludedFolders(withExtractionRules(config));
