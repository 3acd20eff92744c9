import { html } from './html';

describe('html', () => {
  it('escapes markup in a string', () => {
    expect(html`<p>${'<img src=x> & more'}</p>`.markup).toBe(
      '<p>&#60;img src=x&#62; &#38; more</p>',
    );
  });

  it('escapes both quotes in an attribute value', () => {
    expect(html`<p title="${`"'`}"></p>`.markup).toBe('<p title="&#34;&#39;"></p>');
  });

  it('escapes a nested template once', () => {
    expect(html`<p>${html`<b>${'&'}</b>`}</p>`.markup).toBe('<p><b>&#38;</b></p>');
  });

  it('concatenates an array of templates', () => {
    expect(html`${[html`<b>1</b>`, html`<b>2</b>`]}`.markup).toBe('<b>1</b><b>2</b>');
  });

  it('renders nothing for false', () => {
    expect(html`<p>${false}</p>`.markup).toBe('<p></p>');
  });

  it('renders the number 0', () => {
    expect(html`<p>${0}</p>`.markup).toBe('<p>0</p>');
  });
});
