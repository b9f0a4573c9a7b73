/** Writes the licences of the app's direct dependencies for its Licences screen. */
import { existsSync, readdirSync, readFileSync, writeFileSync } from 'node:fs';

const OUTPUT_PATH = 'apps/mobile/src/features/settings/licenses.json';

function readManifest(directory: string): { license: string; dependencies: object } {
  return JSON.parse(readFileSync(`${directory}/package.json`, 'utf8'));
}

function readLicense(name: string): { name: string; license: string; text: string } {
  const workspaceDirectory = `apps/mobile/node_modules/${name}`;
  const directory = existsSync(workspaceDirectory) ? workspaceDirectory : `node_modules/${name}`;
  const { license } = readManifest(directory);
  const fileName = readdirSync(directory).find((entry) => /^licen[cs]e/i.test(entry));
  const text = fileName
    ? readFileSync(`${directory}/${fileName}`, 'utf8')
    : `https://spdx.org/licenses/${license}`;
  // Joins hard-wrapped lines, so that paragraphs fit a phone's width.
  return { name, license, text: text.trim().replace(/(?<=\S) *\r?\n *(?=\S)/g, ' ') };
}

const entries = Object.keys(readManifest('apps/mobile').dependencies).sort().map(readLicense);
const texts = [...new Set(entries.map(({ text }) => text))];
const packages = entries.map(({ text, ...entry }) => ({
  ...entry,
  textIndex: texts.indexOf(text),
}));
writeFileSync(OUTPUT_PATH, `${JSON.stringify({ packages, texts }, null, 2)}\n`);
