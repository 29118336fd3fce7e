import { randomUUID } from 'node:crypto';
import { SoftwareAuthenticator } from '../../fakes/SoftwareAuthenticator';
import {
  addPasskey,
  createCredential,
  requestCode,
  sendReport,
  signIn,
} from './accountActions';
import { addAlertRecords } from './alertActions';
import { addEntryWithPhoto } from './journalActions';
import { putPlace } from './savedPlaceActions';

/** The tables that need not cascade from `users`. */
const IMPERSONAL_TABLES = [
  'migrations',
  'kp_forecast',
  'weather_runs',
  'weather_tiles',
  // Token hashes with no other column.
  'deleted_sessions',
  // Keyed by HMAC, and expiring within a day.
  'email_codes',
  'rate_limits',
];

/** Returns an account with a row in every personal table. Its text fields contain `marker`. */
export async function createUserWithEveryRecord(fixture) {
  const user = { ...(await signIn(fixture)), marker: randomUUID() };
  await addPasskey(fixture, user, user.marker);
  await createCredential(fixture, user, new SoftwareAuthenticator());
  await requestCode(fixture, user.email);
  await sendReport(fixture, user, true).expect(200);
  await addAlertRecords(fixture, user);
  await addEntryWithPhoto(fixture, user, { notes: user.marker });
  await putPlace(fixture, user, { name: user.marker }).expect(200);
  return user;
}

/** Returns each row as JSON text, by table name. It includes the job queue's tables. */
export async function dumpTables({ server }) {
  const { pool } = server.dependencies;
  const { rows: tables } = await pool.query(
    'SELECT relid::regclass::text AS name FROM pg_stat_user_tables ORDER BY 1',
  );
  const rowsByTable = {};
  for (const { name } of tables) {
    const { rows } = await pool.query(
      `SELECT to_jsonb(record)::text AS json FROM ${name} record ORDER BY 1`,
    );
    rowsByTable[name] = rows.map(({ json }) => json);
  }
  return rowsByTable;
}

export async function listPersonalTables({ server }) {
  const { rows } = await server.dependencies.pool.query(
    "SELECT tablename FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)",
    [IMPERSONAL_TABLES],
  );
  return rows.map(({ tablename }) => tablename).sort();
}
