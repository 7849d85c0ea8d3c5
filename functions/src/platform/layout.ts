import { compact } from 'es-toolkit';
import Handlebars from 'handlebars';

import { palettes, type Tone } from '@/constants/palette';
import { tidyLine } from '@/core/text/tidy';

import { LAYOUT_TEMPLATE } from './layoutTemplate';
import type { Mail } from './mailer';

type Link = { label: string; url: string };

export type Card = {
  tone: Tone;
  eyebrow: string;
  title: string;
  /** `was` is the value before a change, and `note` a second line. */
  rows: { label: string; value: string; was?: string; note?: string }[];
  button?: Link;
};

/** An email or a web page, in the order in which it shows. Every string is plain text. */
export type Content = {
  heading: string;
  paragraphs: string[];
  code?: string;
  cards?: Card[];
  sections?: { title: string; paragraphs: string[] }[];
  button?: Link;
  links?: Link[];
  footer?: string[];
};

const template = Handlebars.compile(LAYOUT_TEMPLATE);

/** A browser goes on to `redirectUrl` at once, and shows the page if it can't. */
export function renderHtml(content: Content & { redirectUrl?: string }): string {
  return template(content, { helpers: { color: (tone: Tone) => palettes.light[tone] } });
}

const linkLine = (link?: Link) => link && `${link.label}: ${link.url}`;

function cardText({ eyebrow, title, rows, button }: Card): string {
  const lines = rows.map(({ label, value, was, note }) =>
    compact([`${label}: ${value}`, was && `(was ${was})`, note && `(${note})`]).join(' '),
  );
  return compact([title, eyebrow, ...lines, linkLine(button)])
    .map(tidyLine)
    .join('\n');
}

function renderText(content: Content): string {
  const { cards = [], sections = [], links = [], footer = [] } = content;
  return compact([
    ...[content.heading, ...content.paragraphs].map(tidyLine),
    content.code,
    ...cards.map(cardText),
    ...sections.flatMap(({ title, paragraphs }) => [title, ...paragraphs]),
    ...[content.button, ...links].map(linkLine),
    ...footer,
  ]).join('\n\n');
}

/** An email in Noonish's look, as HTML and as text. */
export function composeMail(to: string, subject: string, content: Content): Mail {
  // A mail program would decode "=?…?=" in a name, and show other words than the name has.
  const plainSubject = tidyLine(subject).replaceAll('=?', '= ?');
  return { to, subject: plainSubject, text: renderText(content), html: renderHtml(content) };
}
