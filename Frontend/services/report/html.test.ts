import { html, renderHtmlDocument, trustMarkup } from './html';

test('strings are escaped in content and attributes, and nested markup only once', () => {
  const text = `<b>"A" & 'B'</b>`;
  const escaped = '&lt;b&gt;&quot;A&quot; &amp; &#39;B&#39;&lt;/b&gt;';
  const inner = html`<i>${text}</i>`;
  expect(html`<p title="${text}">${[inner, [text]]}</p>`.source).toBe(
    `<p title="${escaped}"><i>${escaped}</i>${escaped}</p>`,
  );
});

test('false, null and undefined render nothing, and zero renders', () => {
  expect(html`${[false, null, undefined, 0, trustMarkup('<br>')]}`.source).toBe('0<br>');
});

test('a document has a doctype and an escaped title', () => {
  const source = renderHtmlDocument({ title: '</title></head>', styleSheet: 'a>b{}', body: html`Body` });
  expect(source).toMatch(/^<!doctype html>/);
  expect(source).toContain('<title>&lt;/title&gt;&lt;/head&gt;</title>');
  expect(source).toContain('<style>a>b{}</style>');
});
