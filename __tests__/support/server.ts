import { openTestProject } from '@/dev/testing/testProject';
import { createTestServer, type TestServer } from '@/dev/testing/testServer';

export const project = openTestProject();

/** A new, empty server for each test of the file that imports this. */
export let server: TestServer;

beforeEach(async () => {
  jest.restoreAllMocks();
  await project.empty();
  server = createTestServer(project);
});

afterAll(() => project.backend.db.terminate());
