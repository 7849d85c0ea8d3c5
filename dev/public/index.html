<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1, viewport-fit=cover" />
    <title>Noonish</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      html {
        background: #808080;
      }
      /* As wide as a large phone. The transform keeps sheets and dialogs inside it too. */
      body {
        max-width: 430px;
        margin: auto;
        transform: scale(1);
      }
      #root {
        display: flex;
        height: 100%;
      }
      input,
      textarea {
        outline: none;
      }
      /* react-native-web turns the thumb of a switch teal when it is on. A phone does not. */
      [style*='background-color: rgb(0, 150, 136)'] {
        background-color: white !important;
      }
      /* A phone's multiline field grows with its text. */
      textarea {
        field-sizing: content;
      }
      .notification {
        position: fixed;
        inset: 8px 8px auto;
        z-index: 9999;
        width: min(374px, 100% - 16px);
        margin: auto;
        padding: 12px 16px;
        border: 0;
        border-radius: 20px;
        background: #2c2c2e;
        color: white;
        font: 15px/20px system-ui;
        text-align: left;
        white-space: pre-line;
      }
      .notification::first-line {
        font-weight: 700;
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
