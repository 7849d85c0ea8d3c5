import { palettes, TONES } from '@/constants/palette';

const { light, dark } = palettes;

// Mail programs keep only tables and inline styles. Those that know a dark theme use the classes.
const TABLE = 'role="presentation" cellpadding="0" cellspacing="0"';
const FONT = "-apple-system,BlinkMacSystemFont,'Segoe UI',Roboto,Helvetica,Arial,sans-serif";
const BODY = `margin:12px 0 0;font-size:17px;line-height:24px;color:${light.muted}`;
const SMALL = `font-size:13px;line-height:18px;font-weight:400;color:${light.muted}`;
const TITLE = `font-size:20px;line-height:26px;font-weight:700;color:${light.text}`;

const DARK_STYLES = `
  .page { background:${dark.page} !important }
  .card { background:${dark.card} !important }
  .card, .rule { border-color:${dark.border} !important }
  .fill { background:${dark.primary} !important; color:${dark.onFill} !important }
  ${TONES.map((tone) => `.${tone} { color:${dark[tone]} !important }`).join('\n')}`;

// Drawn with boxes, because mail programs drop SVG and ask before they load a picture.
const MARK = `
  <td width="36" height="36" align="center" style="background:${light.primary};border-radius:9px">
    <div style="width:12px;height:6px;font-size:0;background:${dark.sun};border-radius:6px 6px 0 0"></div>
    <div style="width:20px;height:10px;margin-top:2px;font-size:0;background:${light.onFill};border-radius:1px 1px 10px 10px"></div>
  </td>`;

const BUTTON = `
  {{#with button}}
  <table ${TABLE} width="100%" style="margin-top:20px"><tr>
    <td class="fill" align="center" style="background:${light.primary};border-radius:16px;mso-padding-alt:15px">
      <a class="fill" href="{{url}}" style="display:block;padding:15px;border-radius:16px;font-size:16px;line-height:22px;font-weight:700;color:${light.onFill};text-decoration:none">{{label}}</a>
    </td>
  </tr></table>
  {{/with}}`;

const CARD = `
  <table ${TABLE} width="100%" style="margin-top:20px"><tr>
    <td class="card" style="padding:20px;border:1px solid ${light.border};border-radius:24px">
      <div class="{{tone}}" style="font-size:11px;line-height:16px;font-weight:600;letter-spacing:1.4px;text-transform:uppercase;color:{{color tone}}">{{eyebrow}}</div>
      <h2 class="text" style="margin:4px 0 12px;${TITLE}">{{title}}</h2>
      <table ${TABLE} width="100%">
        {{#each rows}}
        <tr valign="top">
          <td class="rule muted" width="60" style="padding:12px 0;border-top:1px solid ${light.border};${SMALL}">{{label}}</td>
          <td class="rule text" style="padding:10px 0;border-top:1px solid ${light.border};font-size:16px;line-height:22px;font-weight:700;color:${light.text}">
            {{value}}
            {{#if was}}<div class="muted" style="${SMALL}">Was <s>{{was}}</s></div>{{/if}}
            {{#if note}}<div class="muted" style="${SMALL}">{{note}}</div>{{/if}}
          </td>
        </tr>
        {{/each}}
      </table>
      ${BUTTON}
    </td>
  </tr></table>`;

/** The Handlebars template of a `Content`. Double braces escape what they insert. */
export const LAYOUT_TEMPLATE = `<!doctype html>
<html lang="en">
<head>
  <meta charset="utf-8">
  <meta name="viewport" content="width=device-width,initial-scale=1">
  <meta name="color-scheme" content="light dark">
  {{#if redirectUrl}}<meta http-equiv="refresh" content="0;url={{redirectUrl}}">{{/if}}
  <title>{{heading}}</title>
  <style>@media (prefers-color-scheme: dark) { ${DARK_STYLES} }</style>
</head>
<body class="page" style="margin:0;background:${light.page}">
<table ${TABLE} width="100%"><tr><td align="center" style="padding:32px 20px">
<table ${TABLE} width="100%" style="max-width:480px"><tr><td align="left" style="font-family:${FONT};word-break:break-word">
  <table ${TABLE}><tr>
    ${MARK}
    <td class="text" style="padding-left:10px;${TITLE}">Noonish</td>
  </tr></table>
  <h1 class="text" style="margin:32px 0 0;font-size:30px;line-height:36px;font-weight:800;letter-spacing:-0.5px;color:${light.text}">{{heading}}</h1>
  {{#each paragraphs}}<p class="muted" style="${BODY}">{{this}}</p>{{/each}}
  {{#if code}}
  <div class="card text" style="margin-top:20px;padding:20px;border:1px solid ${light.border};border-radius:16px;background:${light.surface};text-align:center;font-size:36px;line-height:40px;font-weight:800;letter-spacing:8px;color:${light.text}">{{code}}</div>
  {{/if}}
  {{#each cards}}${CARD}{{/each}}
  {{#each sections}}
  <h2 class="text" style="margin:32px 0 0;${TITLE}">{{title}}</h2>
  {{#each paragraphs}}<p class="muted" style="${BODY}">{{this}}</p>{{/each}}
  {{/each}}
  ${BUTTON}
  {{#each links}}
  <a class="rule primary" href="{{url}}" style="display:block;margin-top:12px;padding:14px;border:1px solid ${light.border};border-radius:16px;text-align:center;font-size:16px;line-height:22px;font-weight:700;color:${light.primary};text-decoration:none">{{label}}</a>
  {{/each}}
  <div style="margin-top:24px">
    {{#each footer}}<p class="muted" style="margin:8px 0 0;${SMALL}">{{this}}</p>{{/each}}
  </div>
</td></tr></table>
</td></tr></table>
</body>
</html>`;
