import { idSchema } from '@/core/model/id';
import type { Links } from '@/functions/src/platform/backend';
import { renderHtml } from '@/functions/src/platform/layout';

type Page = { status: number; html: string };

/** Mail scanners follow links, so this page reads nothing, changes nothing and signs nobody in. */
function openAppPage({ appUrl, appStoreUrl, playStoreUrl }: Links, pathInApp: string): Page {
  const url = appUrl + pathInApp;
  const stores = [
    { label: 'Install on iPhone', url: appStoreUrl ?? '' },
    { label: 'Install on Android', url: playStoreUrl ?? '' },
  ];
  const html = renderHtml({
    redirectUrl: url,
    heading: 'Continue in the app',
    paragraphs: [
      'Noonish finds you colleagues from other teams for lunch or coffee. It is a phone app, so open this page on your phone.',
    ],
    button: { label: 'Open Noonish', url },
    links: stores.filter((store) => store.url),
  });
  return { status: 200, html };
}

function missingPage(): Page {
  const paragraphs = ['Check that the link is complete, or open Noonish on your phone.'];
  return { status: 404, html: renderHtml({ heading: 'This page doesn’t exist', paragraphs }) };
}

/** What the `web` function answers at a path. */
export function pageAt(links: Links, path: string): Page {
  const [, name, id] = path.split('/');
  if (name === 'open') return openAppPage(links, '');

  const matchId = idSchema.safeParse(id).data;
  return name === 'chat' && matchId ? openAppPage(links, `chat/${matchId}`) : missingPage();
}
