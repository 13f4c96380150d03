<!doctype html>
<html lang="en">
  <head>
    <meta charset="utf-8" />
    <meta name="viewport" content="width=device-width, initial-scale=1" />
    <title>Terms of use · Reading Focus Timer</title>
    <style>
      html {
        color-scheme: light dark;
        font:
          1.1rem/1.55 Georgia,
          serif;
      }
      main {
        max-width: 38rem;
        margin: 0 auto;
        padding: 1rem 1.25rem 3rem;
      }
    </style>
  </head>
  <body>
    <main>
      <h1>Terms of use</h1>
      <p>
        Reading Focus Timer is free to read with. Your books, notes and highlights remain yours, and you are
        responsible for having the right to use the books that you add and the quotes that you share.
      </p>
      <h2>The subscription</h2>
      <p>
        The yearly subscription lets you save and share quote cards and videos. The store shows its price
        before you buy, and charges your store account. It renews each year unless you cancel in that account
        at least a day before. Refunds are the store’s to give. In a browser no payment is taken.
      </p>
      <h2>The licence</h2>
      <p>
        From the App Store, the app is licensed under
        <a href="https://www.apple.com/legal/internet-services/itunes/dev/stdeula/"
          >Apple’s standard agreement</a
        >. From Google Play, <a href="https://play.google.com/about/play-terms/">Play’s terms</a> apply. The
        app is provided as it is, without warranty, as far as the law allows.
      </p>
      <h2>The classics</h2>
      <p>
        They come from Project Gutenberg and are in the public domain in the USA. Elsewhere, check your
        country’s law.
      </p>
      <p><a href="privacy.html">Privacy policy</a></p>
    </main>
  </body>
</html>
