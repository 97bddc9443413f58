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
        display: flex;
        width: 100%;
        height: 100%;
        overflow: clip;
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
    </style>
  </head>
  <body>
    <div id="root"></div>
  </body>
</html>
