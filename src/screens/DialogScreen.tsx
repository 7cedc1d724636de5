export { DialogSheet as DialogScreen } from '@/features/overlays/DialogSheet';
