import { setImmediate } from 'node:timers/promises';

import { eq } from 'drizzle-orm';
import fc from 'fast-check';
import { afterAll, expect, it } from 'vitest';

import { groupObjects } from '../../apps/server/src/features/objects/object-tables';
import { seedGroup } from '../../apps/server/test/seed-group';
import { createTestServer } from '../../apps/server/test/test-server';
import { startPhone, waitUntil } from './start-phone';

const SEED_COUNT = Number(process.env.SYNC_SEED_COUNT ?? 15);
const HOUR_MS = 3_600_000;

const server = await createTestServer();
afterAll(server.close);

function pickObject(phone, { objectIndex }) {
  const objects = phone.listObjects();
  return objects[objectIndex % objects.length];
}

function createPoint(phone, { groupId, note }) {
  return phone.objects.addPoint({ lat: 44, lon: -103 }, { groupId, note });
}

function editPoint(phone, step) {
  const object = pickObject(phone, step);
  const changes = { note: step.note, deleted: step.action === 'delete' };
  return object
    ? phone.objects.updateObject(object, changes)
    : createPoint(phone, step);
}

/** An action that edits resolves with the saved version. */
const ACTIONS = {
  create: { weight: 1, run: createPoint },
  update: { weight: 8, run: editPoint },
  delete: { weight: 2, run: editPoint },
  disconnect: { weight: 2, run: (phone) => phone.network.disconnect() },
  reconnect: { weight: 4, run: (phone) => phone.restoreNetwork() },
  restart: { weight: 1, run: (phone) => phone.restart() },
  dropResults: {
    weight: 1,
    run: (phone) => void (phone.network.isDroppingResults = true),
  },
  discardSends: {
    weight: 1,
    run: (phone) => void (phone.network.isDiscardingSends = true),
  },
  setClock: {
    weight: 1,
    run: (phone, step) => void (phone.clockErrorMs = step.clockErrorMs),
  },
  awaitRoundTrip: {
    weight: 6,
    run: async () => void (await server.sendRequest('GET /health')),
  },
};

const clockErrorArbitrary = fc.noBias(
  fc.integer({ min: -HOUR_MS, max: HOUR_MS })
);

const stepArbitrary = fc.record({
  phoneIndex: fc.nat(2),
  objectIndex: fc.nat(5),
  clockErrorMs: clockErrorArbitrary,
  action: fc.oneof(
    ...Object.entries(ACTIONS).map(([name, { weight }]) => ({
      weight,
      arbitrary: fc.constant(name),
    }))
  ),
});

const scenarioArbitrary = fc.record({
  clockErrorsMs: fc.array(clockErrorArbitrary, { minLength: 3, maxLength: 3 }),
  steps: fc.array(stepArbitrary, { minLength: 30, maxLength: 60 }),
});

/** Returns the note of each phone's last edit of each object. Notes are unique. */
async function runSteps(phones, { steps, groupId }) {
  const lastNotes = new Map();
  for (const [index, step] of steps.entries()) {
    const { run } = ACTIONS[step.action];
    const result = await run(phones[step.phoneIndex], {
      ...step,
      groupId,
      note: `edit ${index}`,
    });
    if (result)
      lastNotes.set(`${step.phoneIndex}/${result.value.id}`, result.value.note);
    await setImmediate();
  }
  return [...lastNotes.values()];
}

function readPhoneRows(phone) {
  return phone.core.database.getAllAsync(
    'SELECT id, name, note, updatedAt, updatedBy, deleted FROM objects ORDER BY id',
    []
  );
}

async function readServerRows(groupId) {
  const rows = await server.database
    .select()
    .from(groupObjects)
    .where(eq(groupObjects.groupId, groupId))
    .orderBy(groupObjects.id);
  return rows.map(
    ({ object: { id, name, note, updatedAt, deleted }, updatedBy }) => ({
      id,
      name,
      note,
      updatedAt,
      updatedBy,
      deleted: Number(deleted),
    })
  );
}

function findLatestTimes(versions) {
  const sortedVersions = versions.toSorted(
    (a, b) => Date.parse(a.updatedAt) - Date.parse(b.updatedAt)
  );
  return Object.fromEntries(
    sortedVersions.map(({ id, updatedAt }) => [id, updatedAt])
  );
}

it.each(Array.from({ length: SEED_COUNT }, (_, seed) => seed))(
  'converges on the latest edit of each object with seed %d',
  async (seed) => {
    const [{ clockErrorsMs, steps }] = fc.sample(scenarioArbitrary, {
      seed,
      numRuns: 1,
    });
    const members = await seedGroup(server.database, 3);
    const { groupId } = members[0];
    const phones = await Promise.all(
      members.map((member, index) =>
        startPhone(server, { ...member, clockErrorMs: clockErrorsMs[index] })
      )
    );
    await createPoint(phones[0], { groupId, note: 'shared' });
    await waitUntil(() =>
      phones.every((phone) => phone.listObjects().length === 1)
    );

    const lastNotes = await runSteps(phones, { steps, groupId });
    phones.forEach((phone) => phone.restoreNetwork());
    await waitUntil(() => phones.every((phone) => phone.countPending() === 0));

    const versions = phones.flatMap(({ network }) => network.answeredVersions);
    expect(versions.map(({ note }) => note)).toEqual(
      expect.arrayContaining(lastNotes)
    );

    const serverRows = await readServerRows(groupId);
    await expect
      .poll(() => Promise.all(phones.map(readPhoneRows)), { interval: 5 })
      .toEqual(Array(3).fill(serverRows));
    expect(findLatestTimes([...versions, ...serverRows])).toEqual(
      findLatestTimes(serverRows)
    );
  }
);
