export * from './AddPhotoButton';
export * from './AttachmentSection';
export * from './formatAttachments';
export * from './PhotoCard';
export * from './PhotoThumbnail';
export * from './useAttachmentActions';
export * from './useAttachmentUri';
