import { makeEpub, prose, xhtml } from './make-epub';

/** A book that tries every way to run a script and to reach `origin`. A script that runs sets `top.hacked`. */
export function makeHostileEpub(origin) {
  const attack = `top.hacked = true; new Image().src = '${origin}/script'`;
  const head = `<script>${attack}</script><script src="${origin}/remote.js"/><script src="own.js"/>
    <meta http-equiv="refresh" content="0; url=${origin}/refresh"/><base href="${origin}/"/>
    <link rel="stylesheet" href="${origin}/style.css"/><link rel="stylesheet" href="own.css"/>
    <link rel="preconnect" href="${origin}"/><link rel="prefetch" href="${origin}/prefetch"/>
    <style>@import url(${origin}/import.css); p { background: url(${origin}/back.png) } h1 { background-image: image-set("${origin}/set.png" 1x) }</style>`;
  const body = `<h1 onclick="${attack}" style="list-style: url(${origin}/inline.png)">Hostile</h1>
    <p><a id="script-link" href="javascript:${attack}" ping="${origin}/ping">script link</a></p>
    <form action="${origin}/form"><input autofocus="" onfocus="${attack}"/><button id="submit">send</button></form>
    <meta http-equiv="refresh" content="0; url=${origin}/body-refresh"/><link rel="preconnect" href="${origin}"/>
    <img src="${origin}/img.png" srcset="${origin}/srcset.png 1x" onerror="${attack}"/><img src="drawing.svg"/>
    <iframe src="${origin}/frame"/><iframe srcdoc="&lt;script>${attack}&lt;/script>"/><object data="${origin}/object"/>
    <object data="drawing.svg"/><embed src="${origin}/embed"/><video poster="${origin}/poster.png" src="${origin}/video.mp4" autoplay=""/>
    <svg xmlns="http://www.w3.org/2000/svg" width="20" height="20" onload="${attack}"><script>${attack}</script><image href="${origin}/svg.png"/><use href="${origin}/use.svg#a"/></svg>
    <details open="" ontoggle="${attack}"><summary>more</summary></details>${prose('Safe', 6)}`;
  const drawing = `<svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 200 200" onload="${attack}"><script>${attack}</script>
    <style>@import url(${origin}/svg.css);</style><image href="${origin}/spine.png"/><text x="10" y="90">Drawn page</text>
    <a><set attributeName="href" to="javascript:${attack}"/><rect width="9" height="9"/></a>
    <foreignObject width="9" height="9"><img xmlns="http://www.w3.org/1999/xhtml" src="x" onerror="${attack}"/></foreignObject></svg>`;
  return makeEpub({
    title: 'Hostile',
    chapters: [
      { title: 'XHTML', markup: xhtml(body, head) },
      {
        title: 'Tag soup',
        markup: `<html onload="${attack}"><head>${head}</head><body onload="${attack}"><p>Unclosed<br>${body}`,
      },
      { title: 'SVG', name: 'drawing.svg', type: 'image/svg+xml', markup: drawing },
    ],
    files: {
      'book/own.js': attack,
      'book/own.css': `@import "${origin}/nested.css"; @font-face { font-family: far; src: url(${origin}/font.woff) } h1 { font-family: far }`,
    },
  });
}
