<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Fuel Fleet preview</title>
    <link rel="icon" href="data:," />
    <style>
      body {
        margin: 0;
        padding: 16px;
        display: flex;
        flex-wrap: wrap;
        justify-content: center;
        gap: 32px;
        background: #d9dfe5;
        color: #0e1b24;
        font:
          14px/1.5 system-ui,
          sans-serif;
      }
      iframe {
        width: 390px;
        max-width: 100%;
        height: min(844px, 100vh - 32px);
        border: 0;
        border-radius: 44px;
        box-shadow: 0 0 0 6px #0a1217;
      }
      aside {
        width: 320px;
        max-height: calc(100vh - 32px);
        overflow: auto;
      }
      h2 {
        font-size: 15px;
        margin: 20px 0 6px;
      }
      label {
        display: block;
        padding: 4px 0;
      }
      article {
        margin-bottom: 8px;
        padding: 12px;
        border-radius: 12px;
        background: white;
        white-space: pre-wrap;
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <iframe src="./phone.html" title="Fuel Fleet"></iframe>
    <aside id="panel"></aside>
    <script type="module" src="./panel.tsx"></script>
  </body>
</html>
