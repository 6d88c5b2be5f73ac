import { render, screen } from '@testing-library/react-native';
import { NativeHtmlPreview } from './HtmlPreview';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

function renderWebViewProps() {
  render(<NativeHtmlPreview html="<p>Ann</p>" accessibilityLabel="Preview" />);
  return screen.getByLabelText('Preview').props;
}

test('shows the HTML without JavaScript', () => {
  expect(renderWebViewProps()).toMatchObject({ source: { html: '<p>Ann</p>' }, javaScriptEnabled: false });
});

test('lets no URL bypass its own check and open in another app', () => {
  expect(renderWebViewProps()).toMatchObject({ originWhitelist: ['*'], setSupportMultipleWindows: false });
});

test.each([
  ['about:blank', true],
  ['https://example.com/', false],
  ['tel:112', false],
  ['file:///documents/photos/1', false],
])('answers a request to load %s with %s', (url, isAllowed) => {
  expect(renderWebViewProps().onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
});
