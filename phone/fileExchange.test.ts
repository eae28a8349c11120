import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import {
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
} from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import { CameraPermissionError } from '@/device/files';

import { fileExchange } from './fileExchange';

jest.mock('expo-document-picker');
jest.mock('expo-image-picker');
jest.mock('expo-intent-launcher', () => ({ startActivityAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const CANCELLED = { canceled: true, assets: null };
const outgoingPdf = {
  name: 'MOT certificate.pdf',
  mimeType: 'application/pdf',
  chunks: [new Uint8Array([1, 2]), new Uint8Array([3])],
};

function createCachedFile(path, content = new Uint8Array([1, 2, 3])) {
  const file = new File(Paths.cache, path);
  file.create({ intermediates: true, overwrite: true });
  file.write(content);
  return file;
}

afterEach(() => jest.clearAllMocks());

test('a cancelled document picker gives null', async () => {
  getDocumentAsync.mockResolvedValue(CANCELLED);
  expect(await fileExchange.pickFile()).toBeNull();
});

test('a document without a reported size is measured', async () => {
  const { uri } = createCachedFile('DocumentPicker/copy.pdf');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'Policy.pdf' }] });
  expect(await fileExchange.pickFile()).toMatchObject({ name: 'Policy.pdf', sizeBytes: 3 });
});

test('a document of several read chunks is read whole', async () => {
  const content = Buffer.alloc(5_000_000, 'abcdefg');
  const { uri } = createCachedFile('DocumentPicker/copy.zip', new Uint8Array(content));
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri, name: 'backup.zip' }] });
  const picked = await fileExchange.pickFile();
  expect(content.equals(await picked.readBytes())).toBe(true);
});

test('a camera photo without a name takes that of its cached copy', async () => {
  const { uri } = createCachedFile('ImagePicker/photo.jpg');
  requestCameraPermissionsAsync.mockResolvedValue({ granted: true });
  launchCameraAsync.mockResolvedValue({ canceled: false, assets: [{ uri, fileName: null }] });
  expect(await fileExchange.pickPhoto('camera')).toMatchObject({ name: 'photo.jpg' });
});

test('a denied camera permission is reported as such', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  await expect(fileExchange.pickPhoto('camera')).rejects.toThrow(CameraPermissionError);
});

test('the photo library opens without a permission request', async () => {
  launchImageLibraryAsync.mockResolvedValue(CANCELLED);
  expect(await fileExchange.pickPhoto('library')).toBeNull();
  expect(requestCameraPermissionsAsync).not.toHaveBeenCalled();
});

test('a file that is shared twice holds its chunks once', async () => {
  await fileExchange.shareFile(outgoingPdf);
  await fileExchange.shareFile(outgoingPdf);
  const [uri] = shareAsync.mock.lastCall;
  expect(await new File(uri).bytes()).toEqual(new Uint8Array([1, 2, 3]));
});

test('a PDF opens through a view intent on Android, and the share sheet on iOS', async () => {
  await fileExchange.openFile(outgoingPdf);
  expect(startActivityAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 1 : 0);
  expect(shareAsync).toHaveBeenCalledTimes(Platform.OS === 'ios' ? 1 : 0);
});

test('a PDF that no app can view goes to the share sheet', async () => {
  startActivityAsync.mockRejectedValueOnce(new Error('No Activity found to handle Intent'));
  await fileExchange.openFile(outgoingPdf);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('clearing temporary files removes the pickers’ and the share sheet’s copies', async () => {
  const copies = ['DocumentPicker/a', 'ImagePicker/b', 'Outgoing/c'].map((path) =>
    createCachedFile(path),
  );
  await fileExchange.clearTemporaryFiles();
  expect(copies.filter((copy) => copy.exists)).toEqual([]);
});
