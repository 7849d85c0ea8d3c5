import { createTestServer, type TestServer } from '@/dev/testing/testServer';

/** A new, empty server for each test of the file that imports this. */
export let server: TestServer;

beforeEach(() => {
  server = createTestServer();
});

afterEach(() => server.close());
