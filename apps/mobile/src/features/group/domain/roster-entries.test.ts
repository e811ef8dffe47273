import { buildRosterEntries, filterNonReporting } from './roster-entries';

function buildEntries(names, lastSeenAt = null) {
  const members = names.map((name) => ({ userId: name, name, lastSeenAt }));
  return buildRosterEntries({ members, trackers: [] });
}

function listNames(entries) {
  return entries.map(({ name }) => name);
}

it('sorts names regardless of letter case and accents', () => {
  const entries = buildEntries(['Zoe', 'Émile', 'alex']);

  expect(listNames(entries)).toEqual(['alex', 'Émile', 'Zoe']);
});

it('tags members of the same name, also for the search', () => {
  const members = [
    { userId: '3f2a0000', name: 'Alex' },
    { userId: '9c1b0000', name: 'Alex' },
  ];

  expect(buildRosterEntries({ members, trackers: [] })).toMatchObject([
    { label: 'Alex #3f2a', searchText: 'alex #3f2a' },
    { label: 'Alex #9c1b', searchText: 'alex #9c1b' },
  ]);
});

it.each([
  { lastSeenAt: null, reportAt: null, expected: ['Alex'] },
  { lastSeenAt: '2027-01-01T09:54Z', reportAt: null, expected: ['Alex'] },
  { lastSeenAt: '2027-01-01T09:56Z', reportAt: null, expected: [] },
  { lastSeenAt: null, reportAt: '2027-01-01T09:56Z', expected: [] },
])(
  'at 10:00, lists $expected for lastSeenAt $lastSeenAt and report $reportAt',
  ({ lastSeenAt, reportAt, expected }) => {
    const entries = filterNonReporting(buildEntries(['Alex'], lastSeenAt), {
      reportsByEntityId: new Map(reportAt && [['Alex', { at: reportAt }]]),
      serverNowMs: Date.parse('2027-01-01T10:00Z'),
    });

    expect(listNames(entries)).toEqual(expected);
  }
);
