import type { Attachment, ErrorBody } from '../api/types';

export const MAX_FILE_MEGABYTES = 25;
export const BYTES_PER_MEGABYTE = 1024 * 1024;

export type AttachmentParent = Pick<Attachment, 'parentType' | 'parentId'>;

/** The fields that an attachment has both before and after its upload. */
type AttachmentFields = Omit<Attachment, 'version' | 'width' | 'height'>;

/** A file on this phone that the server has not confirmed. Its id becomes the attachment's. */
export interface Upload extends AttachmentFields {
  mediaType: string;
  /** Set if the parent was an unsaved event. The upload then starts only once that event exists. */
  isForDraft: boolean;
  /** Set while the upload is rejected. It stays until the user sends it again or discards it. */
  error: ErrorBody | null;
}

/** A photo or document as screens show it. */
export type AttachmentItem = Attachment | Upload;

export function isUpload(item: AttachmentItem): item is Upload {
  return !('version' in item);
}

/** The name of the full-size file in both directories of the file store. */
export function getStoredFileName({ id, kind }: Pick<Attachment, 'id' | 'kind'>): string {
  return `${id}.${kind === 'photo' ? 'jpg' : 'pdf'}`;
}
