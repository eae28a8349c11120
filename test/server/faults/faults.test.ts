import { createApp } from '@waypurse/server/src/app';

import { createMemoryStore } from '../memory/memoryStore';
import { createTestParts } from '../testParts';
import { injectFaults } from './injectFaults';
import { sendBadRequests } from './sendBadRequests';

function listRoutes(router) {
  return router.stack.flatMap(({ route, handle }) => {
    if (route)
      return Object.keys(route.methods).map((method) => `${method.toUpperCase()} ${route.path}`);
    return handle.stack ? listRoutes(handle) : [];
  });
}

test.each([
  ['its process is killed', 'killProcess', 2],
  ['its database connections are cut', 'cutConnections', 8],
])('the server loses no acknowledged write when %s', async (_description, fault, faultCount) => {
  const report = await injectFaults(fault, faultCount);
  expect(report).toMatchObject({ lostCount: 0, partialCount: 0, refusedCount: 0 });
});

describe('generated bad requests', () => {
  let report;
  beforeAll(async () => {
    report = await sendBadRequests({ requestCount: 2500, seed: 7 });
  });

  test('cause no 5xx and reveal nothing of another account', () => {
    expect(report.violations).toEqual([]);
  });

  test('reach every route', () => {
    const app = createApp(createTestParts(createMemoryStore()));
    expect(report.routes).toEqual(new Set(listRoutes(app.router)));
  });
});
