import { type ChildProcessWithoutNullStreams, spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import serverPackage from '../../server/package.json';
import { settingsSchema } from '../../server/src/settings';

/** Keeps the settings of the developer's shell, such as a real weather source, from the process. */
const UNSET_SETTINGS = Object.fromEntries(
  Object.keys(settingsSchema.shape).map((name) => [name, undefined]),
);

export interface ProcessExit {
  /** Null when a signal ended the process. */
  exitCode: number | null;
  stderr: string;
}

/** The production entry, run by the command of `npm start -w server`. */
export class ProductionProcess {
  readonly logMessages: string[] = [];
  readonly exit: Promise<ProcessExit>;

  private readonly child: ChildProcessWithoutNullStreams;
  private readonly port: Promise<number>;

  constructor(settings: NodeJS.ProcessEnv) {
    this.child = spawn(serverPackage.scripts.start, {
      shell: true,
      cwd: path.join(import.meta.dirname, '../../server'),
      env: { ...process.env, ...UNSET_SETTINGS, ...settings },
    });
    this.exit = Promise.all([
      once(this.child, 'close'),
      text(this.child.stderr),
    ]).then(([[exitCode], stderr]) => ({ exitCode, stderr }));
    this.port = new Promise((resolve) => {
      createInterface(this.child.stdout).on('line', (line) => {
        const { msg: message, port } = JSON.parse(line);
        this.logMessages.push(message);
        if (message === 'Listening') {
          resolve(port);
        }
      });
    });
    process.once('exit', () => this.child.kill('SIGKILL'));
  }

  get pid(): number {
    return this.child.pid!;
  }

  /** Resolves when the server listens, and rejects when it exits first. */
  async waitForUrl(): Promise<string> {
    const result = await Promise.race([this.port, this.exit]);
    if (typeof result !== 'number') {
      throw new Error(`The server exited at startup: ${result.stderr}`);
    }
    return `http://127.0.0.1:${result}`;
  }

  stop(signal: NodeJS.Signals): Promise<ProcessExit> {
    this.child.kill(signal);
    return this.exit;
  }
}
