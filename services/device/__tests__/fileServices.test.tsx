import { fireEvent, render, screen } from '@testing-library/react-native';
import { digest } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Linking, Platform } from 'react-native';

import { createDeviceFileServices } from '../fileServices';

jest.mock('expo-crypto', () => ({ CryptoDigestAlgorithm: { SHA256: 'SHA-256' }, digest: jest.fn() }));
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('react-native-webview', () => ({ WebView: 'WebView' }));

const file = new File(Paths.cache, 'quote.pdf');

beforeEach(() => file.write(Uint8Array.of(1)));

test('shares a file with its MIME type', async () => {
  await createDeviceFileServices().shareTemporaryFile(file.uri, 'application/pdf');

  expect(shareAsync).toHaveBeenCalledWith(file.uri, { mimeType: 'application/pdf' });
});

test("opens the app's system settings", async () => {
  await createDeviceFileServices().openAppSettings();

  expect(Linking.openSettings).toHaveBeenCalled();
});

test('formats the native SHA-256 digest with two digits per byte', async () => {
  const bytes = Uint8Array.of(1);
  jest.mocked(digest).mockResolvedValueOnce(Uint8Array.of(0x00, 0x0a, 0xff).buffer);

  expect(await createDeviceFileServices().hashBytes(bytes)).toBe('000aff');
  expect(digest).toHaveBeenCalledWith('SHA-256', bytes);
});

describe('on iOS', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'ios');
  });

  function renderPdfView(onError = jest.fn()) {
    const { PdfView } = createDeviceFileServices();
    render(<PdfView uri={file.uri} title="見積書" onError={onError} />);
    return screen.getByLabelText('見積書');
  }

  test('deletes a shared file when the share sheet closes', async () => {
    await createDeviceFileServices().shareTemporaryFile(file.uri, 'application/pdf');

    expect(file.exists).toBe(false);
  });

  test('reports that no other app opened the file', async () => {
    expect(await createDeviceFileServices().openFileExternally(file.uri, 'text/csv')).toBe(false);
  });

  test('limits the PDF view to its local file', () => {
    expect(renderPdfView().props).toMatchObject({
      source: { uri: file.uri },
      allowingReadAccessToURL: file.uri,
      originWhitelist: ['file://*'],
      javaScriptEnabled: false,
    });
  });

  test('reports a terminated web content process, which leaves the PDF view blank', () => {
    const onError = jest.fn();

    fireEvent(renderPdfView(onError), 'contentProcessDidTerminate');

    expect(onError).toHaveBeenCalled();
  });
});

describe('on Android', () => {
  beforeEach(() => {
    jest.replaceProperty(Platform, 'OS', 'android');
  });

  test('keeps a shared file for the receiving app', async () => {
    await createDeviceFileServices().shareTemporaryFile(file.uri, 'application/pdf');

    expect(file.exists).toBe(true);
  });

  test('has no inline PDF view', () => {
    expect(createDeviceFileServices().PdfView).toBeNull();
  });

  test('opens a content URI with a read grant', async () => {
    await createDeviceFileServices().openFileExternally(file.uri, 'application/pdf');

    expect(startActivityAsync).toHaveBeenCalledWith('android.intent.action.VIEW', {
      data: file.contentUri,
      type: 'application/pdf',
      flags: 1,
    });
  });

  test('returns false when no activity handles the file', async () => {
    jest.mocked(startActivityAsync).mockRejectedValueOnce(new Error('ActivityNotFoundException'));

    expect(await createDeviceFileServices().openFileExternally(file.uri, 'application/pdf')).toBe(false);
  });
});
