import { type AttachmentItem, BYTES_PER_MEGABYTE, isUpload } from '../../domain/attachments';
import { t } from '../../i18n';
import type { PillProps } from '..';

const BYTES_PER_KILOBYTE = 1024;

export function formatByteSize(byteSize: number): string {
  return byteSize < BYTES_PER_MEGABYTE
    ? t('attachments.kilobytes', { size: Math.ceil(byteSize / BYTES_PER_KILOBYTE) })
    : t('attachments.megabytes', { size: (byteSize / BYTES_PER_MEGABYTE).toFixed(1) });
}

/** Returns null for a file that the server has confirmed. */
export function describeUploadStatus(
  item: AttachmentItem,
): Required<Omit<PillProps, 'hasDot'>> | null {
  if (!isUpload(item)) {
    return null;
  }
  return item.error
    ? { label: t('attachments.rejected'), icon: 'cloud-alert-outline', tone: 'danger' }
    : { label: t('attachments.waiting'), icon: 'cloud-upload-outline', tone: 'warning' };
}
