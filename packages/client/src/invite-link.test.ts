import { expect, it } from 'vitest';

import { formatInviteLink, parseInviteLink } from './invite-link';

const INVITE = {
  serverUrl: 'https://team.example.org/sar',
  code: 'K7QM2XWD9F',
};

it.each([
  formatInviteLink(INVITE),
  `Join us:\r\n${formatInviteLink(INVITE)}\r\nSee you`,
  `Use <${formatInviteLink(INVITE)}>.`,
  'Northing://join/?code=k7qm2-xwd9f&server=team.example.org/sar/',
])('reads the invite in %j', (text) => {
  expect(parseInviteLink(text).value).toEqual(INVITE);
});

it.each([
  ['https://example.org', 'invalid-link'],
  ['northing://join?server=example.org&code=K7QM', 'invalid-link'],
  ['northing://join?server=a@example.org&code=K7QM2XWD9F', 'invalid-address'],
  [
    'northing://join?server=http://example.org&code=K7QM2XWD9F',
    'insecure-address',
  ],
])('refuses %j as %s', (text, code) => {
  expect(parseInviteLink(text).error).toEqual({ code });
});
