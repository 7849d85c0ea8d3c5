import type { Browser, Page } from 'playwright-core';
import type { TextProps } from 'react-native';

import { LOOPBACK, ports } from '@/dev/ports';
import { HELSINKI_ZONE } from '@/dev/testing/fixtures';

export type Framing = { width: number; largeText: boolean };

const ANIMATIONS_END_MS = 600;

/** A page with the size and the safe areas of a phone, on the preview. */
export async function openPhone(browser: Browser, { width }: Framing): Promise<Page> {
  const page = await browser.newPage({
    viewport: { width, height: 844 },
    deviceScaleFactor: 2,
    locale: 'en-GB',
    timezoneId: HELSINKI_ZONE,
  });
  const devTools = await page.context().newCDPSession(page);
  await devTools.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 47, bottom: 34 } });

  page.on('pageerror', (error) => console.error(`  page error: ${error.message}`));
  page.on('console', (message) => {
    if (['warning', 'error'].includes(message.type())) console.warn(`  console: ${message.text()}`);
  });
  // The first visit waits for Metro to build the bundle.
  await page.goto(`http://${LOOPBACK}:${ports.expo}`, { timeout: 0 });
  await page.addStyleTag({ content: '.notification { display: none }' });
  return page;
}

type Fiber = { memoizedProps: TextProps | null; return: Fiber | null };

/** Runs in the page. A browser has no text-size setting, so this does what a phone does at 200%. */
function enlargeText() {
  const texts = ':is([dir=auto], input, textarea):not([data-enlarged])';
  for (const element of document.querySelectorAll<HTMLElement>(texts)) {
    // react-native-web drops the props that limit a text's growth, so only React's tree has them.
    const fiberKey = Object.keys(element).find((key) => key.startsWith('__reactFiber')) ?? '';
    let props: TextProps = {};
    for (let fiber = Reflect.get(element, fiberKey) as Fiber | null; fiber; fiber = fiber.return) {
      props = { ...fiber.memoizedProps, ...props };
    }
    const scale = props.allowFontScaling === false ? 1 : (props.maxFontSizeMultiplier ?? 2);

    const { fontSize, lineHeight } = getComputedStyle(element);
    element.style.fontSize = `calc(${fontSize} * ${scale})`;
    element.style.lineHeight = `calc(${lineHeight} * ${scale})`;
    element.dataset.enlarged = '';
  }
}

export async function takePictures(page: Page, name: string, { largeText }: Framing) {
  for (const colorScheme of ['dark', 'light'] as const) {
    await page.emulateMedia({ colorScheme });
    await page.waitForTimeout(ANIMATIONS_END_MS);
    if (largeText) await page.evaluate(enlargeText);
    await page.screenshot({ path: `screenshots/${name}-${colorScheme}.png` });
  }
  console.log(`screenshots/${name}-{light,dark}.png`);
}
