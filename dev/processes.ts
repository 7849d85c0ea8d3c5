import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { createInterface } from 'node:readline';

import { once as onlyOnce } from 'es-toolkit';

type Command = [program: string, ...args: string[]];
type Server = {
  command: Command;
  cwd?: string;
  env?: NodeJS.ProcessEnv;
  readyText: string;
  logFile: string;
};

const INTERRUPTED = 130;

const children: { child: ChildProcess; exited: Promise<unknown> }[] = [];

function track(child: ChildProcess): Promise<unknown> {
  const exited = once(child, 'exit');
  children.push({ child, exited });
  return exited;
}

const shutDown = onlyOnce(async () => {
  children.forEach(({ child }) => child.kill('SIGINT'));
  await Promise.allSettled(children.map(({ exited }) => exited));
  process.exit();
});

/** Runs a dev command, and stops all that it started when it ends, fails or is interrupted. */
export function runCommand(main: () => Promise<void>): void {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      process.exitCode = INTERRUPTED;
      void shutDown();
    });
  }
  void main()
    .catch((error: unknown) => {
      console.error(error);
      process.exitCode = 1;
    })
    .then(shutDown);
}

/** Runs a program in this terminal, and takes over its exit code. */
export async function runInTerminal([program, ...args]: Command): Promise<void> {
  const child = spawn(program, args, { stdio: 'inherit' });
  await track(child);
  process.exitCode = child.exitCode ?? INTERRUPTED;
}

/** Starts a program that runs until shutdown, and waits until it says that it is ready. */
export async function startServer({
  command: [program, ...args],
  readyText,
  logFile,
  ...options
}: Server) {
  // In a process group of its own, so that Ctrl-C reaches it once, through us. A second
  // interrupt makes the Firebase CLI quit without stopping the Java process that it started.
  const server = spawn(program, args, {
    ...options,
    detached: true,
    stdio: ['ignore', 'pipe', 'pipe'],
  });
  const exited = track(server);
  const log = createWriteStream(logFile);
  server.stdout.pipe(log, { end: false });
  server.stderr.pipe(log, { end: false });

  await new Promise<void>((resolve, reject) => {
    createInterface(server.stdout).on('line', (line) => {
      if (line.includes(readyText)) resolve();
    });
    exited.then(() => reject(new Error(`${program} stopped early. See ${logFile}`)), reject);
  });
}
