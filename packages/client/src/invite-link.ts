import { inviteCodeSchema } from '@northing/protocol';
import { err, type Result } from 'neverthrow';

import { parseServerAddress, type ServerAddressError } from './server-address';

/** Punctuation that follows the link in a sentence is not part of it. */
const INVITE_LINK_PATTERN = /northing:\/\/join\/?\?(\S*\w)/i;

export interface InviteLink {
  readonly serverUrl: string;
  readonly code: string;
}

export type InviteLinkError =
  ServerAddressError | { readonly code: 'invalid-link' };

/** Returns the content of an invite's QR code. */
export function formatInviteLink({ serverUrl, code }: InviteLink): string {
  return `northing://join?server=${encodeURIComponent(serverUrl)}&code=${code}`;
}

/** Reads the first invite link in `text`, which may be a whole message. */
export function parseInviteLink(
  text: string
): Result<InviteLink, InviteLinkError> {
  const query = new URLSearchParams(INVITE_LINK_PATTERN.exec(text)?.[1]);
  const server = query.get('server');
  const code = inviteCodeSchema.safeParse(query.get('code')).data;
  if (!server || code === undefined) return err({ code: 'invalid-link' });

  return parseServerAddress(server).map((serverUrl) => ({ serverUrl, code }));
}
