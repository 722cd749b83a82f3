const { mkdir, writeFile } = require('node:fs/promises');
const path = require('node:path');

const {
  AndroidConfig,
  withAndroidManifest,
  withDangerousMod,
  withEntitlementsPlist,
  withPlugins,
} = require('expo/config-plugins');

const RULES_NAME = 'data_extraction_rules';
const STORAGE_DOMAINS = ['root', 'file', 'database', 'sharedpref', 'external'];

function createExtractionRules() {
  const exclusions = STORAGE_DOMAINS.map((domain) => `    <exclude domain="${domain}" path="." />`);
  const sections = ['cloud-backup', 'device-transfer'].flatMap((name) => [
    `  <${name}>`,
    ...exclusions,
    `  </${name}>`,
  ]);
  return [
    '<?xml version="1.0" encoding="utf-8"?>',
    '<data-extraction-rules>',
    ...sections,
    '</data-extraction-rules>',
    '',
  ].join('\n');
}

function withExtractionRulesFile(config) {
  return withDangerousMod(config, [
    'android',
    async (modConfig) => {
      const xmlDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
      await mkdir(xmlDirectory, { recursive: true });
      await writeFile(path.join(xmlDirectory, `${RULES_NAME}.xml`), createExtractionRules());
      return modConfig;
    },
  ]);
}

/** From Android 12, `allowBackup="false"` still permits device-to-device transfer. */
function withExtractionRulesAttribute(config) {
  return withAndroidManifest(config, (modConfig) => {
    const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
    application.$['android:dataExtractionRules'] = `@xml/${RULES_NAME}`;
    return modConfig;
  });
}

/** expo-notifications always adds the push entitlement, although reminders are local. */
function withoutPushEntitlement(config) {
  return withEntitlementsPlist(config, (modConfig) => {
    delete modConfig.modResults['aps-environment'];
    return modConfig;
  });
}

module.exports = (config) =>
  withPlugins(config, [withExtractionRulesFile, withExtractionRulesAttribute, withoutPushEntitlement]);
