<!doctype html>
<html lang="ru">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <link rel="icon" href="data:," />
    <title>Домкрат</title>
    <style>
      html,
      body {
        height: 100%;
        margin: 0;
        overflow: hidden;
      }
      body {
        display: flex;
        align-items: center;
        justify-content: center;
        background: #cfd6d9;
      }
      #root {
        position: relative;
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
      }
      #root.seeding::after {
        content: 'The demo shop is being prepared. The app opens by itself in about half a minute.';
        position: absolute;
        inset: 0;
        display: grid;
        place-items: center;
        padding: 48px;
        font:
          17px/1.5 system-ui,
          sans-serif;
        text-align: center;
        color: white;
        background: #03444a;
      }
      input,
      textarea {
        outline: none;
      }
      * {
        scrollbar-width: none;
      }
      /* react-native-web ignores thumbColor while a switch is on. */
      div:has(+ input[role='switch']) {
        background-color: white !important;
      }
      @media (min-width: 500px) {
        #root {
          width: 390px;
          max-height: 844px;
          border-radius: 28px;
        }
      }
      #sign-in-panel {
        display: none;
        box-sizing: border-box;
        width: 320px;
        max-height: 100%;
        margin-left: 32px;
        padding: 20px;
        overflow-y: auto;
        border-radius: 20px;
        font:
          14px/1.4 system-ui,
          sans-serif;
        color: #1a1f23;
        background: white;
        h1 {
          margin: 0;
          font-size: 18px;
        }
        h2 {
          margin: 14px 0 4px;
          font-size: 13px;
        }
        p {
          margin: 4px 0 0;
        }
        h2,
        p,
        span {
          color: #5f6b73;
        }
        button {
          display: flex;
          justify-content: space-between;
          width: 100%;
          margin-top: 4px;
          padding: 8px 12px;
          border: 0;
          border-radius: 10px;
          font: inherit;
          color: inherit;
          background: #f5f6f7;
          cursor: pointer;
        }
        button:hover {
          background: #dde3e6;
        }
        .stale {
          color: #b54708;
        }
        #recreate-demo {
          justify-content: center;
          margin-top: 8px;
          color: #03444a;
          background: #eaf6f7;
        }
        .code {
          justify-content: center;
          font-size: 28px;
          font-weight: 700;
          letter-spacing: 6px;
          color: #03444a;
          background: #eaf6f7;
        }
        a {
          display: block;
          margin-top: 14px;
          color: #03444a;
        }
      }
      @media (min-width: 780px) {
        #sign-in-panel {
          display: block;
        }
      }
    </style>
  </head>
  <body>
    <div id="root"></div>
    <script src="/dist/index.js" defer></script>
  </body>
</html>
