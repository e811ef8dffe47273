import { once } from 'node:events';
import { buffer } from 'node:stream/consumers';

import PostalMime from 'postal-mime';
import { SMTPServer } from 'smtp-server';
import { z } from 'zod';

export interface ReceivedMail {
  readonly to: string;
  readonly subject: string;
  readonly text: string;
}

export interface MailInbox {
  readonly smtpUrl: string;
  readonly mails: readonly ReceivedMail[];
  /** @throws {Error} If no mail to `email` contains a code. */
  readonly getSignInCode: (email: string) => string;
  readonly close: () => Promise<void>;
}

/** Starts an SMTP server on loopback that keeps what it receives in memory. */
export async function startMailInbox(
  onMail?: (mail: ReceivedMail) => void
): Promise<MailInbox> {
  const mails: ReceivedMail[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onData: async (stream, { envelope }, acknowledge) => {
      const { subject = '', text = '' } = await PostalMime.parse(
        await buffer(stream)
      );
      const mail = { to: envelope.rcptTo[0]?.address ?? '', subject, text };
      mails.push(mail);
      onMail?.(mail);
      acknowledge();
    },
  });
  const tcpServer = smtpServer.listen(0, '127.0.0.1');
  await once(tcpServer, 'listening');
  const { port } = z.object({ port: z.number() }).parse(tcpServer.address());

  return {
    smtpUrl: `smtp://127.0.0.1:${port}`,
    mails,
    getSignInCode: (email) => {
      const mail = mails.findLast(({ to }) => to === email);
      const code = /\b\d{6}\b/.exec(mail?.text ?? '')?.[0];
      if (code === undefined) throw new Error(`no code was sent to ${email}`);
      return code;
    },
    close: () => new Promise((resolve) => smtpServer.close(resolve)),
  };
}
