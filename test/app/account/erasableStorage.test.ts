import { ErasableStorage } from '../../../src/stores/ErasableStorage';
import { FakeStorage } from '../../fakes/coreFakes';

it('erases a write that was in flight', async () => {
  const slowStorage = new FakeStorage();
  slowStorage.setItem = async (key, value) => {
    await new Promise((resolve) => setTimeout(resolve));
    slowStorage.values.set(key, value);
  };
  const storage = new ErasableStorage(slowStorage);

  await Promise.all([storage.setItem('key', 'value'), storage.erase()]);

  expect(await storage.getAllKeys()).toEqual([]);
});
