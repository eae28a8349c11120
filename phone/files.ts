import type { Files } from '@/device/files';

import { fileExchange } from './fileExchange';
import { fileStorage } from './fileStorage';

export const files: Files = { ...fileExchange, ...fileStorage };
