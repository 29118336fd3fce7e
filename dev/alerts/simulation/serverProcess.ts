// Runs a server with the JSON settings in its first argument, until the process that forked it disconnects.
import { startDevServer } from '../../server/devServer';

const server = await startDevServer(JSON.parse(process.argv[2]));
process.send!(server.url);
process.once('disconnect', server.stop);
