import type { Page } from 'playwright-core';

import type { User } from '@/core/model/user';
import { mailTo, newestCode } from '@/dev/mailbox/client';
import type { Stage } from '@/dev/testing/stage';

export type SceneTools = ReturnType<typeof gesturesOn> & {
  page: Page;
  stage: Stage;
  /** Pictures what is on screen, in both themes. */
  snap: (name: string) => Promise<void>;
};

/** Each file in `scenes/` exports these. A scene starts on the sign-in screen of a new phone. */
export type Scene = (tools: SceneTools) => Promise<void>;

export function gesturesOn(page: Page) {
  const shown = (name: string | RegExp) =>
    page
      .getByText(name, { exact: true })
      .or(page.getByLabel(name, { exact: true }))
      .filter({ visible: true })
      .last();
  const see = (name: string | RegExp) => shown(name).waitFor();
  const tap = (name: string | RegExp) => shown(name).click();
  const type = (label: string, text: string) =>
    page.getByRole('textbox', { name: label, exact: true }).fill(text);

  async function signIn({ email }: Pick<User, 'email'>) {
    await type('Work email', email);
    await tap('Email me a code');
    await see('Check your inbox');
    await type('Six-digit code', newestCode(await mailTo(email)));
    await page.getByText('Check your inbox').waitFor({ state: 'detached' });
  }

  const scrollTo = (name: string | RegExp) => shown(name).scrollIntoViewIfNeeded();

  return { see, tap, type, scrollTo, signIn };
}
