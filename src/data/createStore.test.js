import { createTestStore } from '../../test/createTestStore';
import { endSession } from './sessionSlice';

it('deletes exported files when the session ends', async () => {
  const { adapters, store } = await createTestStore();

  await store.dispatch(endSession());

  expect(adapters.fileSystem.deleteTemporaryFiles).toHaveBeenCalledTimes(1);
});
