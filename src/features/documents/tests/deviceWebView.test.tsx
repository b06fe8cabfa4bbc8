import { act, render, screen } from '@testing-library/react-native';
import { DocumentView } from '../components/DocumentView';

jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));
jest.mock('../domain/composeDocument', () => ({ composeDocument: () => ({ html: '<p>Q</p>' }) }));

const SOURCE = {};
const webView = () => screen.getByLabelText('PDF pages');

beforeEach(() => render(<DocumentView source={SOURCE} />));

it('shows the page from memory, with no scripts and no way to leave it', () => {
  const { source, javaScriptEnabled, originWhitelist, onShouldStartLoadWithRequest } =
    webView().props;
  expect([source, javaScriptEnabled]).toEqual([{ html: '<p>Q</p>' }, false]);
  expect(originWhitelist).toEqual(['*']);
  const urls = ['about:blank', 'https://example.com/', 'tel:5550100'];
  expect(urls.filter(url => onShouldStartLoadWithRequest({ url }))).toEqual(['about:blank']);
});

it('keeps the props that the web view must not see change', () => {
  const before = webView().props;
  screen.rerender(<DocumentView source={SOURCE} />);
  expect(before.dataDetectorTypes).toEqual(['none']);
  expect(webView().props.dataDetectorTypes).toBe(before.dataDetectorTypes);
  expect(webView().props.source).toBe(before.source);
});

it.each(['onRenderProcessGone', 'onContentProcessDidTerminate'])('starts anew %s', event => {
  const dead = webView();
  act(() => dead.props[event]());
  expect(webView() === dead).toBe(false);
});
