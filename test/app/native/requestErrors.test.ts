// Runs the client on React Native's XMLHttpRequest, with the events that each platform's network module emits.
import { DeviceEventEmitter, Networking } from 'react-native';
import { createApiClient } from '../../../src/api/client';

// axios looks for the global when it loads.
jest.mock('axios', () => {
  globalThis.XMLHttpRequest = jest.requireActual(
    'react-native/Libraries/Network/XMLHttpRequest',
  ).default;
  return jest.requireActual('axios');
});

const REQUEST_ID = 1;

it.each([
  ['an iOS timeout', 'timeout', ['The request timed out.', true]],
  ['an Android timeout', 'timeout', ['timeout']],
  ['an Android connection failure', 'unreachable', ['Failed to connect']],
])('reports %s as %s', async (_name, expectedCode, eventArguments) => {
  jest.spyOn(Networking, 'sendRequest').mockImplementation((...args) => {
    const setRequestId = args.find((value) => typeof value === 'function');
    setRequestId(REQUEST_ID);
    DeviceEventEmitter.emit('didCompleteNetworkResponse', [
      REQUEST_ID,
      ...eventArguments,
    ]);
  });
  const client = createApiClient('https://api.earthshine.invalid');

  await expect(client.get('/health', { adapter: 'xhr' })).rejects.toMatchObject(
    {
      code: expectedCode,
    },
  );
});
