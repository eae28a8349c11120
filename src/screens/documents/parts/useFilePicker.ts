import { ACCEPTED_MIME_TYPES } from '@waypurse/domain/files/fileTypes';
import { formatFileSize, suggestTitle } from '@waypurse/domain/files/format';
import { assertFileSize, detectMimeType, FileError } from '@waypurse/domain/files/validation';
import { MAX_FILE_BYTES } from '@waypurse/domain/records/tables/files';
import { Linking } from 'react-native';

import type { Option } from '@/components/controls/option';
import { showToast, type ToastContent } from '@/components/feedback/toast';
import { openOptionSheet } from '@/components/overlays/OptionSheet';
import { useDevice } from '@/device/DeviceContext';
import { CameraPermissionError, type FileExchange, type PhotoSource } from '@/device/files';

type FileSource = PhotoSource | 'files';

/** A picked file that has passed the size and type checks. */
export interface AcceptedFile {
  content: Uint8Array;
  mimeType: string;
  /** Null for a photo, whose file name is only a serial number. */
  suggestedTitle: string | null;
}

const SOURCE_OPTIONS: Option<FileSource>[] = [
  { value: 'camera', label: 'Take a photo', icon: 'camera' },
  { value: 'library', label: 'Choose a photo', icon: 'image' },
  {
    value: 'files',
    label: 'Choose a file',
    caption: `A PDF or image, up to ${formatFileSize(MAX_FILE_BYTES)}`,
    icon: 'folder',
  },
];

async function pickAcceptedFile(
  files: FileExchange,
  source: FileSource,
): Promise<AcceptedFile | null> {
  const isPhoto = source !== 'files';
  const picked = await (isPhoto ? files.pickPhoto(source) : files.pickFile(ACCEPTED_MIME_TYPES));
  if (!picked) return null;
  assertFileSize(picked.sizeBytes);
  const content = await picked.readBytes();
  const mimeType = await detectMimeType(content);
  return { content, mimeType, suggestedTitle: isPhoto ? null : suggestTitle(picked.name) };
}

function describePickFailure(error: unknown): ToastContent {
  if (error instanceof CameraPermissionError) {
    return {
      tone: 'warning',
      title: 'Camera access is off',
      detail: 'Allow it in your phone’s settings to take a photo.',
      action: { label: 'Settings', onPress: () => void Linking.openSettings() },
    };
  }
  const detail = error instanceof FileError ? error.message : 'This phone couldn’t read it.';
  return { tone: 'negative', title: 'That file wasn’t added', detail };
}

/** Returns a function that asks for a file's source, opens its picker and reports a refusal. */
export function useFilePicker(title: string, onAccepted: (file: AcceptedFile) => void): () => void {
  const { files } = useDevice();

  async function pickFromSource(source: FileSource): Promise<void> {
    const file = await pickAcceptedFile(files, source).catch((error) =>
      showToast(describePickFailure(error)),
    );
    if (file) onAccepted(file);
  }

  return () => openOptionSheet({ title, options: SOURCE_OPTIONS, onSelect: pickFromSource });
}
