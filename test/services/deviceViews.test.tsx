import DateTimePicker from '@react-native-community/datetimepicker';
import { act, render, screen } from '@testing-library/react-native';
import { createRef } from 'react';
import { Platform } from 'react-native';
import { WebView } from 'react-native-webview';

import { DeviceDatePicker } from '@/services/views/DeviceDatePicker';
import { DeviceHtmlPreview } from '@/services/views/DeviceHtmlPreview';
import { DeviceSignaturePad } from '@/services/views/DeviceSignaturePad';
import type { SignaturePadHandle } from '@/services/views/deviceViews';

const mockInjectJavaScript = jest.fn();

jest.mock('@react-native-community/datetimepicker', () => jest.fn(() => null));
jest.mock('react-native-webview', () => ({
  WebView({ ref }) {
    const { useImperativeHandle } = jest.requireActual('react');
    useImperativeHandle(ref, () => ({ injectJavaScript: mockInjectJavaScript }));
    return null;
  },
}));

const getWebView = () => screen.UNSAFE_getByType(WebView);

describe('DeviceSignaturePad', () => {
  const postMessage = (data: string) =>
    act(() => getWebView().props.onMessage({ nativeEvent: { data } }));

  function renderPad() {
    const ref = createRef<SignaturePadHandle>();
    const onStrokeEnd = jest.fn();
    render(<DeviceSignaturePad ref={ref} penColor="navy" onStrokeEnd={onStrokeEnd} />);
    return { pad: ref.current, onStrokeEnd };
  }

  test('reports the end of a stroke', () => {
    const { onStrokeEnd } = renderPad();

    postMessage('END');

    expect(onStrokeEnd).toHaveBeenCalledTimes(1);
  });

  test.each([
    ['data:image/png;base64,aW5r', 'aW5r'],
    ['EMPTY', null],
    ['data:,', null],
  ])('reads the page message %s as %s', async (message, expectedBase64) => {
    const { pad } = renderPad();
    postMessage('END');

    const read = pad.readPng();
    postMessage(message);

    expect(mockInjectJavaScript).toHaveBeenLastCalledWith('readSignature();true;');
    expect(await read).toBe(expectedBase64);
  });

  test('reads as empty before the page has loaded', async () => {
    expect(await renderPad().pad.readPng()).toBeNull();
  });

  test('ends a pending read when the page reloads', async () => {
    const { pad } = renderPad();
    postMessage('END');

    const read = pad.readPng();
    act(() => getWebView().props.onLoadEnd());

    expect(await read).toBeNull();
  });

  test('clears the page', () => {
    renderPad().pad.clearStrokes();

    expect(mockInjectJavaScript).toHaveBeenLastCalledWith('clearSignature();true;');
  });

  test('loads a page that may make no network request', () => {
    renderPad();

    expect(getWebView().props.source.html).toContain(`content="default-src 'none';`);
  });
});

describe('DeviceHtmlPreview', () => {
  beforeEach(() => render(<DeviceHtmlPreview html="<p>Report</p>" />));

  test('shows the document with JavaScript off', () => {
    expect(getWebView().props).toMatchObject({
      source: { html: '<p>Report</p>' },
      javaScriptEnabled: false,
    });
  });

  test.each([
    ['about:blank', true],
    ['https://example.com/', false],
    ['tel:5125550100', false],
  ])('answers a request to load %s with %s', (url, isAllowed) => {
    expect(getWebView().props.onShouldStartLoadWithRequest({ url })).toBe(isAllowed);
  });

  test.each(['onContentProcessDidTerminate', 'onRenderProcessGone'])('remounts %s', (eventName) => {
    const firstWebView = getWebView();

    act(() => firstWebView.props[eventName]());

    expect(getWebView() === firstWebView).toBe(false);
  });
});

describe('DeviceDatePicker', () => {
  function renderPicker() {
    const onSelect = jest.fn();
    const onDismiss = jest.fn();
    render(<DeviceDatePicker value="2027-01-08" onSelect={onSelect} onDismiss={onDismiss} />);
    return { onSelect, onDismiss, pickerProps: screen.UNSAFE_getByType(DateTimePicker).props };
  }

  test('opens on the calendar date in local time', () => {
    expect(renderPicker().pickerProps.value).toEqual(new Date(2027, 0, 8));
  });

  test('reports the local calendar date of a late evening', () => {
    const { onSelect, pickerProps } = renderPicker();

    pickerProps.onValueChange({}, new Date(2027, 0, 9, 23, 59));

    expect(onSelect).toHaveBeenCalledWith('2027-01-09');
  });

  test('closes after a selection on Android only', () => {
    const { onDismiss, pickerProps } = renderPicker();

    pickerProps.onValueChange({}, new Date(2030, 0, 8));

    expect(onDismiss).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  });
});
