import fs from 'node:fs';
import path from 'node:path';

export const PROJECT_ROOT = path.resolve(__dirname, '../..');

export const FONT_FILE_NAMES = fs
  .readdirSync(path.join(PROJECT_ROOT, 'assets/fonts'))
  .filter(fileName => fileName.endsWith('.ttf'));

export function readBytes(relativePath: string): Buffer {
  return fs.readFileSync(path.resolve(PROJECT_ROOT, relativePath));
}

export function readText(relativePath: string): string {
  return readBytes(relativePath).toString('utf8');
}

export const APP_VERSION: string = JSON.parse(readText('package.json')).version;
