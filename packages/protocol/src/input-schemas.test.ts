import { expect, it } from 'vitest';

import { emailSchema, inviteCodeSchema, nameSchema, signInCodeSchema } from '.';

it('trims and lower-cases an e-mail address', () => {
  expect(emailSchema.parse(' Alex@Example.ORG\n')).toBe('alex@example.org');
});

it('ignores spaces in a sign-in code', () => {
  expect(signInCodeSchema.parse(' 123 456 ')).toBe('123456');
});

it.each(['k7qm2-xwd9f', ' K7QM2 XWD9F\n', 'K7QM2–XWD9F'])(
  'normalizes the invite code %j',
  (text) => {
    expect(inviteCodeSchema.parse(text)).toBe('K7QM2XWD9F');
  }
);

it.each(['', '   ', 'two\nlines', 'nul\0', 'x'.repeat(41)])(
  'rejects the name %j',
  (name) => {
    expect(nameSchema.safeParse(name).success).toBe(false);
  }
);
