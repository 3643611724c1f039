import path from 'node:path';

import { AndroidConfig, type ConfigPlugin, withAndroidManifest, withDangerousMod, XML } from 'expo/config-plugins';

import identifiers from '../src/identifiers.json';

/**
 * Paths under the app's files directory. Android backs up nothing else once a rule has an <include>, which leaves out
 * the installation's MMKV store, SecureStore (its key never leaves the device) and the widget files.
 */
const INCLUDED_PATHS = [
    `mmkv/${identifiers.userStorageId}`,
    // MMKV keeps the store's length and checksum in this file.
    `mmkv/${identifiers.userStorageId}.crc`,
    identifiers.photoDirectoryName,
];

const RULES = { include: INCLUDED_PATHS.map((includedPath) => ({ $: { domain: 'file', path: includedPath } })) };

const RESOURCES = {
    // Android 11 and earlier.
    backup_rules: { 'full-backup-content': RULES },
    // Android 12 and later.
    data_extraction_rules: { 'data-extraction-rules': { 'cloud-backup': RULES, 'device-transfer': RULES } },
};

const withRuleResources: ConfigPlugin = (config) =>
    withDangerousMod(config, [
        'android',
        async (modConfig) => {
            const outputDirectory = path.join(modConfig.modRequest.platformProjectRoot, 'app/src/main/res/xml');
            for (const [name, xml] of Object.entries(RESOURCES)) {
                await XML.writeXMLAsync({ path: path.join(outputDirectory, `${name}.xml`), xml });
            }
            return modConfig;
        },
    ]);

const withRuleReferences: ConfigPlugin = (config) =>
    withAndroidManifest(config, (modConfig) => {
        const application = AndroidConfig.Manifest.getMainApplicationOrThrow(modConfig.modResults);
        application.$['android:fullBackupContent'] = '@xml/backup_rules';
        application.$['android:dataExtractionRules'] = '@xml/data_extraction_rules';
        return modConfig;
    });

/** Limits Android's cloud backup and device transfer to the cards, the settings and the background photos. */
const withAndroidBackupRules: ConfigPlugin = (config) => withRuleReferences(withRuleResources(config));

export default withAndroidBackupRules;
