import { randomUUID } from 'node:crypto';

import { Uploader } from '@/files/Uploader';

import { createPdf } from '../server/sampleRows';
import { createMemoryFiles } from '../support/memoryFiles';

const stopFunctions = [];

afterEach(() => {
  for (const stop of stopFunctions.splice(0)) stop();
});

/** Starts the real uploader for the account that is signed in on `phone`. */
export function startUploads(phone, files = createMemoryFiles()) {
  const { account } = phone;
  const uploader = new Uploader(account, files);
  const stop = uploader.start();
  stopFunctions.push(stop);
  return {
    account,
    files,
    uploader,
    queue: uploader.queue,
    stop,

    async attachPdf(expenseId, content = createPdf()) {
      const row = {
        id: randomUUID(),
        updatedAt: new Date().toISOString(),
        expenseId,
        title: 'Receipt',
        mimeType: 'application/pdf',
        sizeBytes: content.length,
      };
      const record = { table: 'attachments', row };
      await uploader.queue.addFiles([{ record, content }]);
      return record;
    },

    /** Syncs the parents, attempts the uploads, pulls their rows and cleans up. */
    async flushQueues() {
      await phone.sync();
      await uploader.resumeUploads();
      await phone.sync();
      await uploader.processQueue();
    },
  };
}
