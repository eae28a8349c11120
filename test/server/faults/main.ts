/** Runs the server's fault checks at full size. The test suite runs them at a smaller one. */
import { parseArgs } from 'node:util';

import { injectFaults } from './injectFaults';
import { sendBadRequests } from './sendBadRequests';

const { values: options } = parseArgs({
  options: {
    faults: { type: 'string', default: '20' },
    requests: { type: 'string', default: '20000' },
    seed: { type: 'string', default: '1' },
  },
});

async function runChecks(): Promise<void> {
  for (const fault of ['killProcess', 'cutConnections'] as const) {
    const report = await injectFaults(fault, Number(options.faults));
    console.log(`${fault}, ${options.faults} times:`, report);
    if (report.lostCount + report.partialCount + report.refusedCount > 0) process.exitCode = 1;
  }

  const { routes, ...report } = await sendBadRequests({
    requestCount: Number(options.requests),
    seed: Number(options.seed),
  });
  console.log(`${options.requests} bad requests over ${routes.size} routes:`, report);
  if (report.violations.length > 0) process.exitCode = 1;
}

void runChecks();
