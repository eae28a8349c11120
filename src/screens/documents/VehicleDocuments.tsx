import type { ReactNode } from 'react';

import { openSheet } from '@/components/overlays/overlayStore';
import { useParentFiles } from '@/data/files';

import { FileSection } from './parts/FileSection';
import { NewDocumentSheet } from './parts/NewDocumentSheet';
import { useFilePicker } from './parts/useFilePicker';

export function VehicleDocuments({ vehicleId }: { vehicleId: string }): ReactNode {
  const records = useParentFiles('vehicle-documents', { vehicleId });
  const pickFile = useFilePicker('Add document', (file) =>
    openSheet(NewDocumentSheet, { vehicleId, file }),
  );
  return (
    <FileSection
      title="Documents"
      records={records}
      emptyMessage="Keep the insurance, MOT and registration here, as photos or PDFs."
      addAction={{ label: 'Add document', onPress: pickFile }}
    />
  );
}
