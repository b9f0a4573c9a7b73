import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';

import { IOSConfig, withXcodeProject, type ConfigPlugin } from 'expo/config-plugins';

import chineseTables from '../app-intents/zh-Hant.json';

/** Adds the intents' string tables to the app target. Their keys are the English texts. */
export const withSiriPhrases: ConfigPlugin = (config) =>
  withXcodeProject(config, (xcodeConfig) => {
    const { platformProjectRoot, projectName } = xcodeConfig.modRequest;
    for (const language of ['zh-Hant', 'en']) {
      const groupName = `${projectName}/Supporting/${language}.lproj`;
      mkdirSync(path.join(platformProjectRoot, groupName), { recursive: true });
      for (const [fileName, table] of Object.entries(chineseTables)) {
        const lines = Object.entries(table).map(
          ([english, chinese]) => `"${english}" = "${language === 'en' ? english : chinese}";\n`,
        );
        writeFileSync(path.join(platformProjectRoot, groupName, fileName), lines.join(''));
        IOSConfig.XcodeUtils.ensureGroupRecursively(xcodeConfig.modResults, groupName);
        IOSConfig.XcodeUtils.addResourceFileToGroup({
          filepath: `${language}.lproj/${fileName}`,
          groupName,
          project: xcodeConfig.modResults,
          isBuildFile: true,
        });
      }
    }
    return xcodeConfig;
  });
