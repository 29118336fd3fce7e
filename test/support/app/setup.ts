import { cleanupAsync, configure } from '@testing-library/react-native';
import { closeNetworks } from './TestNetwork';
import { databasePool, resetServer } from './testServer';

configure({ asyncUtilTimeout: 15_000 });

// The preset's mock function would record each of React's calls, which are several per component.
performance.now = Date.now;

// Library timers, such as the query cache's throttle and a request's timeout,
// outlive a test by seconds, and must not keep the process alive.
const setReferencedTimeout = setTimeout;
globalThis.setTimeout = (...args) => setReferencedTimeout(...args).unref();

beforeEach(async () => {
  // Responses of the real server arrive at any time, and cannot be wrapped in act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  await resetServer();
});

afterEach(async () => {
  await cleanupAsync();
  await closeNetworks();
});

afterAll(() => databasePool.end());
