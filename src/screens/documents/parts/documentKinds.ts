import type { VehicleDocument } from '@waypurse/domain/records/schema';

import type { IconName } from '@/components/Icon';

export type DocumentKind = VehicleDocument['kind'];

export const DOCUMENT_KIND_APPEARANCES: Record<DocumentKind, { label: string; icon: IconName }> = {
  insurance: { label: 'Insurance', icon: 'shield-car' },
  mot: { label: 'MOT', icon: 'clipboard-check' },
  registration: { label: 'Registration', icon: 'card-account-details' },
  service: { label: 'Service', icon: 'wrench' },
  other: { label: 'Other', icon: 'file-document' },
};
