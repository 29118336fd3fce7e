// Runs a temporary server for the process that forked this one, until it disconnects.
import { startTemporaryServer } from './temporaryServer';

const server = await startTemporaryServer();
const { url, databaseUrl, photoDirectory } = server;
process.send!({ url, databaseUrl, photoDirectory });
process.once('disconnect', server.stop);
