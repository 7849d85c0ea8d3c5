import { readdirSync } from 'node:fs';
import path from 'node:path';

import { Argument, program } from 'commander';
import { chromium, type Browser } from 'playwright-core';
import which from 'which';

import { EMULATOR_FOLDER, startEmulators } from '@/dev/backend/emulators';
import { createLocalBackend } from '@/dev/backend/localBackend';
import { startMailbox } from '@/dev/mailbox/server';
import { ports } from '@/dev/ports';
import { runCommand, startServer } from '@/dev/processes';
import { openPhone, takePictures, type Framing } from '@/dev/screenshots/camera';
import { gesturesOn, type Scene } from '@/dev/screenshots/scene';
import { createStage } from '@/dev/testing/stage';

type Options = Framing & { scene: string; browser: string };

const allFeatures = readdirSync('dev/screenshots/scenes').map((file) => path.parse(file).name);

async function play(name: string, scene: Scene, browser: Browser, framing: Framing) {
  const stage = createStage(createLocalBackend());
  await stage.addCompany({ name: 'Acme' });
  const page = await openPhone(browser, framing);
  const snap = (picture: string) => takePictures(page, picture, framing);
  try {
    await scene({ ...gesturesOn(page), page, stage, snap });
  } catch (error) {
    console.error(error);
    process.exitCode = 1;
    await snap(`failed-${name}`);
  }
  await page.close();
}

async function picture(features: string[], options: Options) {
  await startMailbox();
  await startEmulators();
  // Otherwise Metro watches the files, and flashes its refresh badge at each new picture.
  process.env.CI = 'true';
  await startServer({
    command: ['expo', 'start', 'dev', '--localhost', '--port', String(ports.expo)],
    readyText: 'Waiting on',
    logFile: path.join(EMULATOR_FOLDER, 'expo.log'),
  });
  const browser = await chromium.launch({
    executablePath: await which(options.browser),
    handleSIGINT: false,
  });

  for (const feature of features) {
    const scenes = (await import(`../screenshots/scenes/${feature}`)) as Record<string, Scene>;
    for (const [name, scene] of Object.entries(scenes)) {
      if (typeof scene === 'function' && name.includes(options.scene))
        await play(name, scene, browser, options);
    }
  }
  await browser.close();
}

program
  .name('npm run screenshots --')
  .addArgument(new Argument('[features...]').choices(allFeatures).default(allFeatures))
  .option('--scene <text>', 'only the scenes whose name holds this', '')
  .option('--width <points>', 'the width of the phone', Number, 390)
  .option('--large-text', 'text at 200%', false)
  .option('--browser <program>', 'the name or path of Chromium or Chrome', 'chromium')
  .action((features: string[], options: Options) => runCommand(() => picture(features, options)))
  .parse();
