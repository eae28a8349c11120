import { getDocumentAsync } from 'expo-document-picker';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import {
  type ImagePickerOptions,
  launchCameraAsync,
  launchImageLibraryAsync,
  requestCameraPermissionsAsync,
  UIImagePickerPreferredAssetRepresentationMode,
} from 'expo-image-picker';
import { startActivityAsync } from 'expo-intent-launcher';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';

import {
  CameraPermissionError,
  type FileExchange,
  type OutgoingFile,
  type PickedFile,
} from '@/device/files';
import { yieldIfBusy } from '@/sync/scheduling';

const OUTGOING_DIRECTORY = 'Outgoing';
/** Subdirectories of the cache. The two pickers name their own. */
const TEMPORARY_DIRECTORIES = [OUTGOING_DIRECTORY, 'DocumentPicker', 'ImagePicker'];
const READ_CHUNK_BYTES = 4 * 1024 * 1024;
const FLAG_GRANT_READ_URI_PERMISSION = 1;

const PHOTO_OPTIONS: ImagePickerOptions = {
  mediaTypes: 'images',
  // Keeps a full-resolution photo within the upload limit.
  quality: 0.7,
  preferredAssetRepresentationMode: UIImagePickerPreferredAssetRepresentationMode.Compatible,
};

/** `File.bytes` allocates the whole file on Android's Java heap, which a backup can exceed. */
async function readInChunks(file: File): Promise<Uint8Array> {
  const content = new Uint8Array(file.size);
  const handle = file.open(FileMode.ReadOnly);
  try {
    for (let offset = 0; offset < content.length; offset += READ_CHUNK_BYTES) {
      content.set(handle.readBytes(Math.min(READ_CHUNK_BYTES, content.length - offset)), offset);
      await yieldIfBusy();
    }
  } finally {
    handle.close();
  }
  return content;
}

/** Measures the cached copy, because a picker may omit the size. */
function createPickedFile(uri: string, name: string | null | undefined): PickedFile {
  const file = new File(uri);
  return { name: name ?? file.name, sizeBytes: file.size, readBytes: () => readInChunks(file) };
}

/** The file stays in the cache, because the receiving app may read it after the sheet closes. */
async function writeOutgoingFile({ name, chunks }: OutgoingFile): Promise<File> {
  const file = new File(Paths.cache, OUTGOING_DIRECTORY, name);
  file.create({ intermediates: true, overwrite: true });
  for await (const chunk of chunks) file.write(chunk, { append: true });
  return file;
}

export const fileExchange: FileExchange = {
  async pickFile(mimeTypes = ['*/*']) {
    const { assets } = await getDocumentAsync({ type: [...mimeTypes], copyToCacheDirectory: true });
    const asset = assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.name) : null;
  },

  async pickPhoto(source) {
    // The system's photo picker needs no permission.
    if (source === 'camera' && !(await requestCameraPermissionsAsync()).granted) {
      throw new CameraPermissionError('The camera permission is not granted');
    }
    const launchPicker = source === 'camera' ? launchCameraAsync : launchImageLibraryAsync;
    const asset = (await launchPicker(PHOTO_OPTIONS)).assets?.[0];
    return asset ? createPickedFile(asset.uri, asset.fileName) : null;
  },

  async shareFile(outgoing) {
    const { uri } = await writeOutgoingFile(outgoing);
    await shareAsync(uri, { mimeType: outgoing.mimeType });
  },

  async openFile(outgoing) {
    const { mimeType } = outgoing;
    const file = await writeOutgoingFile(outgoing);
    // The share sheet offers viewers on iOS, but not on Android.
    if (Platform.OS === 'ios') return shareAsync(file.uri, { mimeType });
    const intent = { data: file.contentUri, type: mimeType, flags: FLAG_GRANT_READ_URI_PERMISSION };
    try {
      await startActivityAsync('android.intent.action.VIEW', intent);
    } catch {
      // No installed app can view this type.
      await shareAsync(file.uri, { mimeType });
    }
  },

  async clearTemporaryFiles() {
    for (const name of TEMPORARY_DIRECTORIES) {
      const directory = new Directory(Paths.cache, name);
      if (directory.exists) directory.delete();
    }
  },
};
