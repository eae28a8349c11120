import { formatDay } from '@waypurse/domain/calendar/format';
import type { FileRecord } from '@waypurse/domain/files/fileRecord';
import { isImageType } from '@waypurse/domain/files/fileTypes';
import { type ExpiryState, getExpiryState } from '@waypurse/domain/files/renewal';
import type { ReactNode } from 'react';

import { Badge, type BadgeProps } from '@/components/Badge';
import type { IconName } from '@/components/Icon';
import { IconTile } from '@/components/IconTile';
import { openSheet } from '@/components/overlays/overlayStore';
import { ListRow } from '@/components/rows/ListRow';
import { PendingIcon } from '@/components/sync/PendingIcon';
import { useToday } from '@/data/clock';

import { describeFile } from './describeFile';
import { DOCUMENT_KIND_APPEARANCES } from './documentKinds';
import { FileSheet } from './FileSheet';
import { UploadStatus } from './UploadStatus';

const EXPIRY_BADGES: Record<ExpiryState, BadgeProps | null> = {
  valid: null,
  expiring: { label: 'Expiring', tone: 'warning' },
  expired: { label: 'Expired', tone: 'negative' },
};

function getFileIcon({ table, row }: FileRecord): IconName {
  if (table === 'vehicle-documents') return DOCUMENT_KIND_APPEARANCES[row.kind].icon;
  return isImageType(row.mimeType) ? 'image' : 'file-document';
}

export function FileRow({ record }: { record: FileRecord }): ReactNode {
  const today = useToday();
  const { table, row } = record;
  const expiryDate = table === 'vehicle-documents' ? row.expiryDate : null;
  const badge = expiryDate && EXPIRY_BADGES[getExpiryState(expiryDate, today)];
  return (
    <>
      <ListRow
        title={row.title}
        subtitle={expiryDate ? `Valid until ${formatDay(expiryDate)}` : describeFile(row)}
        leading={<IconTile icon={getFileIcon(record)} />}
        marker={<PendingIcon table={table} id={row.id} />}
        trailing={badge && <Badge {...badge} />}
        hasChevron={!badge}
        onPress={() => openSheet(FileSheet, { record })}
      />
      <UploadStatus row={row} />
    </>
  );
}
