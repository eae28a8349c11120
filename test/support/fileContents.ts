import { readFileSync } from 'node:fs';
import path from 'node:path';

export const PNG_CONTENT = readFileSync(path.join(__dirname, '../../assets/icons/icon.png'));
