import { expect, it, vi } from 'vitest';

import { LatestReportCache } from './latest-report-cache';

const STORED = { entityId: 'alex', at: '2027-01-01T10:00:00.000Z' };
const NEWER = { entityId: 'alex', at: '2027-01-01T10:00:05.000Z' };

it('reads the stored reports once for several callers', async () => {
  const readStoredReports = vi.fn(async () => [STORED]);
  const cache = new LatestReportCache(readStoredReports);

  await Promise.all([cache.listReports(), cache.listReports()]);

  expect(readStoredReports).toHaveBeenCalledOnce();
});

it('keeps a newer report that arrives during the read', async () => {
  const cache = new LatestReportCache(async () => [STORED]);
  const reports = cache.listReports();

  cache.updateReport(NEWER);

  expect(await reports).toEqual([NEWER]);
});

it('omits an entity that is removed during the read', async () => {
  const cache = new LatestReportCache(async () => [STORED]);
  const reports = cache.listReports();

  cache.removeEntity('alex');

  expect(await reports).toEqual([]);
});

it('drops a report that is no longer stored when it is invalidated', async () => {
  const cache = new LatestReportCache(
    vi.fn().mockResolvedValueOnce([STORED]).mockResolvedValue([])
  );
  await cache.listReports();

  cache.invalidate();

  expect(await cache.listReports()).toEqual([]);
});

it('reads again after a failed read', async () => {
  const cache = new LatestReportCache(
    vi.fn().mockRejectedValueOnce(new Error()).mockResolvedValue([STORED])
  );

  await Promise.allSettled([cache.listReports()]);

  expect(await cache.listReports()).toEqual([STORED]);
});
