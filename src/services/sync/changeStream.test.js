import { createChangeStream } from './changeStream';

/** An API whose event stream opens at once and stays open until it is aborted. */
function createApi() {
  const waitForAbort = (signal) =>
    new Promise((_resolve, reject) => signal.addEventListener('abort', reject));
  return {
    get: jest.fn(async (_path, { signal }) => ({
      getReader: () => ({ read: () => waitForAbort(signal) }),
    })),
  };
}

test('backs off when each new connection is dropped at once', async () => {
  jest.useFakeTimers();
  const api = createApi();
  const changeStream = createChangeStream(api);
  changeStream.subscribe({ onOpen: () => setTimeout(changeStream.dropConnection, 1) });

  changeStream.openConnection();
  await jest.advanceTimersByTimeAsync(20_000);

  expect(api.get).toHaveBeenCalledTimes(5);
});
