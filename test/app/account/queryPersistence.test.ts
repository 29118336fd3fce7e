import { setTimeout } from 'node:timers/promises';
import { startQueryPersistence } from '../../../src/queries/queryPersistence';
import { createUserQueryKey } from '../../../src/queries/userQueryKeys';
import {
  dumpPhoneStorage,
  loadHeadlessRuntime,
  startGuestSession,
} from '../../support/app/accountActions';
import { waitForCachedText } from '../../support/app/screenActions';
import { createTestPhone } from '../../support/app/TestPhone';

let phone;
let runtime;
let stopPersisting;

beforeEach(async () => {
  phone = await createTestPhone();
  await startGuestSession(phone);
  runtime = await loadHeadlessRuntime(phone);
  stopPersisting = await startQueryPersistence(runtime);
});

afterEach(() => stopPersisting());

it("does not store a user's query that is set after the session has ended", async () => {
  const { queryClient, session } = runtime;
  const queryKey = createUserQueryKey(session.user.id, 'follows');
  await session.endSession();

  queryClient.setQueryData(queryKey, 'personal data');
  queryClient.setQueryData(['catalog'], 'public data');

  await waitForCachedText(phone, 'public data');
  expect(dumpPhoneStorage(phone)).not.toContain('personal data');
});

it.each([
  ['discards', 'another account', 'grace', undefined],
  ['keeps', 'the same account', 'ada', 'Cabin'],
])(
  '%s the cache when %s signs in after an expiry',
  async (_verb, _name, id, expectedData) => {
    const { account, queryClient, session } = runtime;
    await session.startSession({
      token: 'first',
      user: { id: 'ada', email: 'ada@example.com' },
    });
    queryClient.setQueryData(['search'], 'Cabin');
    await session.endSession();
    phone.network.dropsRequest = () => true;

    await account.completeSignIn({
      token: 'second',
      user: { id, email: `${id}@example.com` },
    });

    expect(queryClient.getQueryData(['search'])).toBe(expectedData);
  },
);

it('keeps an old query when newer ones of another kind fill the cache', async () => {
  const { queryClient } = runtime;
  queryClient.setQueryData(['search'], 'old search', { updatedAt: 1 });

  for (const updatedAt of [2, 3, 4]) {
    const list = `list ${updatedAt}`.padEnd(600_000);
    queryClient.setQueryData(['today', updatedAt], list, { updatedAt });
  }

  await waitForCachedText(phone, 'list 4');
  expect(dumpPhoneStorage(phone).match(/old search|list \d/g)).toEqual([
    'old search',
    'list 4',
    'list 3',
  ]);
});

it('drops a throttled write after it has stopped', async () => {
  runtime.queryClient.setQueryData(['catalog'], 'early data');
  await waitForCachedText(phone, 'early data');
  runtime.queryClient.setQueryData(['catalog'], 'late data');

  stopPersisting();
  await setTimeout(1500);

  expect(dumpPhoneStorage(phone)).not.toContain('late data');
});
