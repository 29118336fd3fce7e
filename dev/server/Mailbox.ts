import { EventEmitter, once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface CapturedMessage {
  to: string;
  subject: string;
  text: string;
}

/** A loopback SMTP server that keeps messages instead of delivering them. It refuses `.invalid` domains. */
export class Mailbox extends EventEmitter<{ message: [CapturedMessage] }> {
  /** Newest last. */
  readonly messages: CapturedMessage[] = [];

  private readonly smtpServer = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    // `stop` does not wait for a pooled connection to end.
    closeTimeout: 1,
    onRcptTo: ({ address }, _session, callback) =>
      callback(
        address.endsWith('.invalid')
          ? new Error(`No such domain: ${address}`)
          : null,
      ),
    onData: (stream, { envelope }, callback) => {
      simpleParser(stream).then(({ subject = '', text = '' }) => {
        const message = { to: envelope.rcptTo[0].address, subject, text };
        this.messages.push(message);
        this.emit('message', message);
        callback();
      }, callback);
    },
  });

  /** Resolves to the server's URL. */
  async start(port: number = 0): Promise<string> {
    // `unref` lets the process exit when the rest of the startup fails.
    const server = this.smtpServer.listen(port, '127.0.0.1').unref();
    await once(server, 'listening');
    return `smtp://127.0.0.1:${(server.address() as AddressInfo).port}`;
  }

  stop(): Promise<void> {
    return new Promise((resolve) => this.smtpServer.close(resolve));
  }
}
