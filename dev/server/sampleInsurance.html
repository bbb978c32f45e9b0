<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Sample application page</title>
    <style>
      body {
        max-width: 30rem;
        margin: 0 auto;
        padding: 3rem 1.5rem;
        color: #3b1f30;
        background: #ffe2f8;
        font:
          1rem/1.6 system-ui,
          sans-serif;
      }
      h1 {
        line-height: 1.25;
      }
      code {
        overflow-wrap: anywhere;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Sample application page</h1>
      <p>This is not an insurer, and you cannot apply for anything here.</p>
      <p lang="ja">これは開発用のサンプルページです。保険の申し込みはできません。</p>
      <p>A release opens the page set in <code>EXPO_PUBLIC_INSURANCE_APPLICATION_URL</code>.</p>
    </main>
  </body>
</html>
