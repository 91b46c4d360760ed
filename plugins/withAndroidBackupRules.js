const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');
const { AndroidConfig, withAndroidManifest, withDangerousMod } = require('expo/config-plugins');

const EXCLUSION = '<exclude domain="sharedpref" path="SecureStore.xml"/>';

const RULE_FILES = [
  {
    attribute: 'android:fullBackupContent',
    resourceName: 'backup_rules',
    xml: `<full-backup-content>${EXCLUSION}</full-backup-content>`,
  },
  {
    attribute: 'android:dataExtractionRules',
    resourceName: 'data_extraction_rules',
    xml: `<data-extraction-rules>
  <cloud-backup>${EXCLUSION}</cloud-backup>
  <device-transfer>${EXCLUSION}</device-transfer>
</data-extraction-rules>`,
  },
];

function addManifestAttributes(config) {
  const application = AndroidConfig.Manifest.getMainApplicationOrThrow(config.modResults);
  for (const { attribute, resourceName } of RULE_FILES) {
    application.$[attribute] = `@xml/${resourceName}`;
  }
  return config;
}

async function writeRuleFiles(config) {
  const outputDirectory = path.join(config.modRequest.platformProjectRoot, 'app/src/main/res/xml');
  await mkdir(outputDirectory, { recursive: true });
  for (const { resourceName, xml } of RULE_FILES) {
    await writeFile(path.join(outputDirectory, `${resourceName}.xml`), xml);
  }
  return config;
}

/**
 * Backs up everything except secure storage, whose key cannot leave the device. The rules that
 * expo-secure-store provides include only shared preferences, so a restored device would lose its
 * checklists and history.
 */
module.exports = function withAndroidBackupRules(config) {
  return withDangerousMod(withAndroidManifest(config, addManifestAttributes), [
    'android',
    writeRuleFiles,
  ]);
};
