import { server } from '@/__tests__/support/server';
import { createProgram } from '@/scripts/admin/program';

/** Runs one of the operator's commands on the test's server, and returns what it printed. */
export async function admin(...words: string[]) {
  const log = jest.spyOn(console, 'log').mockImplementation();
  try {
    const program = createProgram(async () => server.backend.db);
    await program.parseAsync(['--project', server.projectId, ...words], { from: 'user' });
    return log.mock.calls.join('\n');
  } finally {
    log.mockRestore();
  }
}
