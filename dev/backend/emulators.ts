import { copyFile, mkdir, symlink, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

import { mapValues } from 'es-toolkit';
import { context } from 'esbuild';

import { emulatorPorts, LOOPBACK, ports, PROJECT_ID } from '@/dev/ports';
import { startServer } from '@/dev/processes';

// The Firebase CLI reads nothing outside its project folder, so each run gets one made for it.
export const EMULATOR_FOLDER = path.resolve('dev/.emulators', String(emulatorPorts.hub));
const inFolder = (file: string) => path.join(EMULATOR_FOLDER, file);

const USED_BY_THE_APP = ['auth', 'firestore', 'functions'];

const TUNING = {
  // The emulator starts a process for each event that finds none idle, by default up to 50 at once.
  FUNCTIONS_EMULATOR_PARALLEL: '3',
  // Each of those processes would otherwise compile the same bundle again.
  NODE_COMPILE_CACHE: inFolder('compiled'),
  // Java's default collector works beside the program, which a machine with two cores can't spare.
  JAVA_TOOL_OPTIONS: '-XX:+UseSerialGC',
};

function firebaseConfig(host: string) {
  const addresses = mapValues(emulatorPorts, (port, name) => ({
    port,
    host: USED_BY_THE_APP.includes(name) ? host : LOOPBACK,
  }));
  return {
    functions: { source: 'functions' },
    firestore: { rules: 'firestore.rules' },
    emulators: {
      ...addresses,
      firestore: { ...addresses.firestore, websocketPort: ports.firestoreSocket },
      ui: { enabled: false },
      // Each file of server tests has a project to itself.
      singleProjectMode: false,
    },
  };
}

async function writeProject(host: string) {
  await rm(EMULATOR_FOLDER, { recursive: true, force: true });
  await mkdir(inFolder('functions'), { recursive: true });
  await writeFile(inFolder('firebase.json'), JSON.stringify(firebaseConfig(host)));
  await copyFile('firestore.rules', inFolder('firestore.rules'));
  await copyFile('functions/package.json', inFolder('functions/package.json'));
  await symlink(path.resolve('node_modules'), inFolder('node_modules'), 'junction');
}

/** Starts Auth, Firestore and the dev functions. */
export async function startEmulators({ host = LOOPBACK, watch = false } = {}) {
  await writeProject(host);
  const build = await context({
    entryPoints: ['dev/backend/functions.ts'],
    outfile: inFolder('functions/lib/index.js'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions', 'geo-tz'],
    logLevel: 'error',
  });
  await build.rebuild();
  await (watch ? build.watch() : build.dispose());

  await startServer({
    command: [
      'firebase',
      'emulators:start',
      '--project',
      PROJECT_ID,
      '--only',
      USED_BY_THE_APP.join(),
    ],
    cwd: EMULATOR_FOLDER,
    env: { ...process.env, ...TUNING },
    readyText: 'All emulators ready',
    logFile: inFolder('emulators.log'),
  });
}
