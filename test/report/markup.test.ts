import { markup } from '@/report/markup';

test('escapes an interpolated string', () => {
  expect(markup`<p>${`<b>&"'`}</p>`.source).toBe('<p>&lt;b&gt;&amp;&quot;&#39;</p>');
});

test('does not escape nested markup a second time', () => {
  expect(markup`<p>${[markup`<i>${'&'}</i>`, markup`<br>`]}</p>`.source).toBe(
    '<p><i>&amp;</i><br></p>',
  );
});

test('prints the number zero', () => {
  expect(markup`${0}px`.source).toBe('0px');
});
