import { server } from './server';

/** Makes a change, and then runs the trigger as that document's event would. */
export async function withTrigger(trigger, path: string, change: () => Promise<unknown>) {
  const ref = server.backend.db.doc(path);
  const before = await ref.get();
  await change();
  await trigger.run(server.backend, { before, after: await ref.get() });
}
