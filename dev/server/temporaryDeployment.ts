import { randomUUID } from 'node:crypto';
import supertest from 'supertest';
import { DEV_SETTING_DEFAULTS } from './devSettings';
import { findLatestCode } from './fetchLatestCode';
import { Mailbox } from './Mailbox';
import { ProductionProcess } from './ProductionProcess';
import { createTemporaryStorage } from './temporaryStorage';

export interface SignedInUser {
  id: string;
  headers: { Authorization: string };
}

export interface ProductionServer {
  url: string;
  api: supertest.Agent;
  process: ProductionProcess;
  /** Creates an account with a code that arrives by SMTP. */
  signIn(): Promise<SignedInUser>;
}

export interface TemporaryDeployment {
  databaseUrl: string;
  photoDirectory: string;
  smtpUrl: string;
  startServer(settings?: NodeJS.ProcessEnv): Promise<ProductionServer>;
  /** Kills the servers, and removes their data. */
  remove(): Promise<void>;
}

async function signIn(
  api: supertest.Agent,
  mailbox: Mailbox,
): Promise<SignedInUser> {
  const email = `${randomUUID()}@example.com`;
  await api.post('/auth/email-code').send({ email }).expect(204);
  const code = findLatestCode(mailbox.messages, email);
  const { body } = await api
    .post('/auth/verify')
    .send({ email, code })
    .expect(200);
  return {
    id: body.user.id,
    headers: { Authorization: `Bearer ${body.token}` },
  };
}

/** Creates a database, a photo directory and a loopback SMTP server for production processes to share. */
export async function createTemporaryDeployment(): Promise<TemporaryDeployment> {
  const storage = await createTemporaryStorage();
  const { databaseUrl, photoDirectory } = storage;
  const mailbox = new Mailbox();
  const smtpUrl = await mailbox.start();
  const processes: ProductionProcess[] = [];

  return {
    databaseUrl,
    photoDirectory,
    smtpUrl,
    startServer: async (settings) => {
      const serverProcess = new ProductionProcess({
        ...DEV_SETTING_DEFAULTS,
        LOG_LEVEL: 'info',
        PORT: '0',
        DATABASE_URL: databaseUrl,
        PHOTO_DIRECTORY: photoDirectory,
        SMTP_URL: smtpUrl,
        ...settings,
      });
      processes.push(serverProcess);
      const url = await serverProcess.waitForUrl();
      const api = supertest(url);
      return {
        url,
        api,
        process: serverProcess,
        signIn: () => signIn(api, mailbox),
      };
    },
    remove: async () => {
      for (const serverProcess of processes) {
        await serverProcess.stop('SIGKILL');
      }
      await mailbox.stop();
      await storage.remove();
    },
  };
}
