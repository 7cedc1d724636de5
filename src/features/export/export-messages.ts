import ImageIcon from 'lucide-react-native/icons/image';
import Images from 'lucide-react-native/icons/images';
import Settings from 'lucide-react-native/icons/settings';
import Share from 'lucide-react-native/icons/share';
import { formatCount } from '@/logic/format';
import type { Choice, Confirmation } from '@/state/interface-store';

const RETRY_LABELS = { confirmLabel: 'Retry', cancelLabel: 'Not now' };
const FREE_SPACE_MESSAGE = 'Check that your phone has free space, then try again.';

export const CAPTURE_FAILURE: Confirmation = {
  title: 'Couldn’t create the image',
  message: FREE_SPACE_MESSAGE,
  ...RETRY_LABELS,
};

export const SAVE_FAILURE: Confirmation = {
  title: 'Couldn’t save the image',
  message: FREE_SPACE_MESSAGE,
  ...RETRY_LABELS,
};

export const SHARE_FAILURE: Confirmation = {
  title: 'Couldn’t share the image',
  message: 'Try again, or save it and share it from your photos.',
  ...RETRY_LABELS,
};

export const PHOTOS_REFUSED_CHOICE: Choice<'settings' | 'share'> = {
  title: 'Photo access is off',
  message:
    'To save images, allow Spinery to add to your photos in Settings. It never looks at the ones you already have. Sharing works without it.',
  options: [
    { value: 'settings', label: 'Open Settings', icon: Settings },
    { value: 'share', label: 'Share instead', icon: Share },
  ],
};

export function formatPagePosition(pageIndex: number, pageCount: number): string {
  return `Page ${pageIndex + 1} of ${pageCount}`;
}

export function createSaveChoice(pageIndex: number, pageCount: number): Choice<'current' | 'all'> {
  return {
    title: 'Save to your photos',
    options: [
      {
        value: 'current',
        label: 'This image',
        description: formatPagePosition(pageIndex, pageCount),
        icon: ImageIcon,
      },
      {
        value: 'all',
        label: `All ${formatCount(pageCount, 'image')}`,
        description: 'One for each page, in order',
        icon: Images,
      },
    ],
  };
}

export function formatSavedMessage(savedCount: number, requestedCount: number): string {
  if (requestedCount === 1) return 'Saved to your photos';
  const images = formatCount(requestedCount, 'image');
  return savedCount === requestedCount
    ? `Saved ${images} to your photos`
    : `Saved ${savedCount} of ${images}`;
}
