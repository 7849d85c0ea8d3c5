import Handlebars from 'handlebars';

/** The mails in a list, newest first, beside a frame that shows the chosen one. */
export const inboxPage = Handlebars.compile(`<!doctype html>
<meta charset="utf-8">
<title>Noonish mailbox</title>
<style>
  body { display: flex; height: 100vh; margin: 0; font: 14px/20px system-ui }
  nav { width: 340px; overflow: auto; border-right: 1px solid lightgray }
  ol { display: flex; flex-direction: column-reverse; margin: 0; padding: 0; list-style: none }
  li { padding: 12px 16px; border-bottom: 1px solid lightgray }
  iframe { flex: 1; border: 0 }
</style>
<nav><ol>
  {{#each this}}
  <li>
    <a href="/messages/{{@index}}/html" target="mail"><b>{{subject}}</b></a><br>
    {{to}} · <a href="/messages/{{@index}}/raw" target="mail">Source</a>
  </li>
  {{else}}
  <li>No mail yet.</li>
  {{/each}}
</ol></nav>
<iframe name="mail" title="Mail"></iframe>`);
