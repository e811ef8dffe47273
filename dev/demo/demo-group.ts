export const DEMO_GROUP_NAME = 'Ridge Search';

export const DEMO_TRACKER = {
  imei: '359999000000010',
  name: 'Truck',
  icon: 'truck',
};

export interface DemoUser {
  readonly email: string;
  readonly name: string;
}

/** They sign in like any user, with the code from the development inbox. */
export const TEST_LOGINS = {
  leader: { email: 'robin@northing.test', name: 'Robin Hale' },
  member: { email: 'kai@northing.test', name: 'Kai Lund' },
} satisfies Record<string, DemoUser>;

export const SIMULATED_TEAMMATES: readonly DemoUser[] = [
  { email: 'alex@northing.test', name: 'Alex Kim' },
  { email: 'mira@northing.test', name: 'Mira Olsen' },
  { email: 'jonas@northing.test', name: 'Jonas Berg' },
  { email: 'sam@northing.test', name: 'Sam Reyes' },
];
