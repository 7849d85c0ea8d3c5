import { REGION } from '@/core/calls';
import { idSchema } from '@/core/model/id';

/** Has to agree with `scheme` in app.json. */
export const APP_URL = 'noonish://';

/** The address of the `web` function, which serves Noonish's few pages. */
export function webUrlOf(projectId: string): string {
  return `https://${REGION}-${projectId}.cloudfunctions.net/web`;
}

/**
 * Opens the app, at a match's chat if one is given, or offers to install it. It is an https link,
 * because mail programs drop links with an app's own scheme.
 */
export function linkToApp(webUrl: string, matchId?: string): string {
  return matchId ? `${webUrl}/chat/${matchId}` : `${webUrl}/open`;
}

/** The match whose chat a link leads to. Only its end counts, as Expo Go has a prefix of its own. */
export function matchIdIn(url: string): string | undefined {
  return idSchema.safeParse(/\/chat\/([^/?#]+)\/?(?:[?#]|$)/.exec(url)?.[1]).data;
}
