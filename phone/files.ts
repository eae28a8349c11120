import type { Files } from '@/device/files';

export const files: Files = {};
