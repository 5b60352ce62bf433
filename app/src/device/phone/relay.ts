import BackgroundGeolocation from 'react-native-background-geolocation';

type Handler<Message> = (message: Message) => Promise<void>;

/** Logs a failure that has no caller to go to. The text alone, as an error may hold a token. */
export function logFailure(error: unknown): void {
  console.warn(String(error));
}

async function holdAwake(work: Promise<void>): Promise<void> {
  // Android grants the task whenever it pleases, so the work does not wait for it.
  const task = BackgroundGeolocation.startBackgroundTask();
  const finished = work.catch(logFailure);
  task
    .then(async id => {
      await finished;
      await BackgroundGeolocation.stopBackgroundTask(id);
    })
    .catch(logFailure);
  await finished;
}

/** Carries messages from the OS to a handler, which may be set after the first has arrived. */
export function createRelay<Message>() {
  let setHandler!: (handler: Handler<Message>) => void;
  const handler = new Promise<Handler<Message>>(resolve => {
    setHandler = resolve;
  });

  return {
    setHandler,
    /** Keeps the app running until the handler settles. Never rejects. */
    deliver: (message: Message) =>
      holdAwake(handler.then(handle => handle(message))),
  };
}
