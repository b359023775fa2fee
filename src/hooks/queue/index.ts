export { UploadQueueProvider } from './UploadQueueProvider';
export { useDeleteLocalAccountData } from './useDeleteLocalAccountData';
export { useFormDraft } from './useFormDraft';
export { useEditedPhotoUri, useQueueMediaUri } from './useQueueMediaUri';
export {
  useCanSendScanPhoto,
  usePendingCount,
  useQueueItem,
  useQueueItems,
  useQueueSnapshot,
  useUnsentItems,
  useUploadQueue,
} from './useUploadQueue';
