import { PRIVACY_TOPICS } from '@/core/legal/privacy';
import { TERMS_TOPICS } from '@/core/legal/terms';
import type { Topic } from '@/core/legal/topic';
import { idSchema } from '@/core/model/id';
import type { Links } from '@/functions/src/platform/backend';
import { renderHtml } from '@/functions/src/platform/layout';

type Page = { status: number; html: string };

function storeLinks({ appStoreUrl = '', playStoreUrl = '' }: Links) {
  return [
    { label: 'Install on iPhone', url: appStoreUrl },
    { label: 'Install on Android', url: playStoreUrl },
  ].filter(({ url }) => url);
}

function updatePage(links: Links): Page {
  const paragraphs = ['Get the newest version from where you installed Noonish.'];
  return {
    status: 200,
    html: renderHtml({ heading: 'Update Noonish', paragraphs, links: storeLinks(links) }),
  };
}

/** Mail scanners follow links, so this page reads nothing, changes nothing and signs nobody in. */
function openAppPage(links: Links, pathInApp: string): Page {
  const url = links.appUrl + pathInApp;
  const html = renderHtml({
    redirectUrl: url,
    heading: 'Continue in the app',
    paragraphs: [
      'Noonish finds you colleagues from other teams for lunch or coffee. It is a phone app, so open this page on your phone.',
    ],
    button: { label: 'Open Noonish', url },
    links: storeLinks(links),
  });
  return { status: 200, html };
}

function topicsPage(
  { supportEmail }: Links,
  heading: string,
  sections: Topic[],
  paragraphs: string[] = [],
): Page {
  const footer = supportEmail
    ? [
        `For questions, or to have your account deleted without the app, write to ${supportEmail} from your work email.`,
      ]
    : [];
  return { status: 200, html: renderHtml({ heading, paragraphs, sections, footer }) };
}

function deletionPage(links: Links): Page {
  const topics = PRIVACY_TOPICS.filter(({ subject }) => subject === 'deletion');
  return topicsPage(links, 'Delete your Noonish account', topics, [
    'Open Noonish, go to Settings and tap “Delete account”.',
  ]);
}

function missingPage(): Page {
  const paragraphs = ['Check that the link is complete, or open Noonish on your phone.'];
  return { status: 404, html: renderHtml({ heading: 'This page doesn’t exist', paragraphs }) };
}

/** What the `web` function answers at a path. */
export function pageAt(links: Links, path: string): Page {
  const [, name, id] = path.split('/');
  if (name === 'open') return openAppPage(links, '');
  if (name === 'update') return updatePage(links);
  if (name === 'terms') return topicsPage(links, 'Terms of use', TERMS_TOPICS);
  if (name === 'privacy') return topicsPage(links, 'What Noonish collects', PRIVACY_TOPICS);
  if (name === 'delete-account') return deletionPage(links);

  const matchId = idSchema.safeParse(id).data;
  return name === 'chat' && matchId ? openAppPage(links, `chat/${matchId}`) : missingPage();
}
