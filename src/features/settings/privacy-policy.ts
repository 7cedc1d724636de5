import Camera from 'lucide-react-native/icons/camera';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Share from 'lucide-react-native/icons/share';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Trash from 'lucide-react-native/icons/trash';
import type { Policy } from './PolicyPage';

export const PRIVACY_POLICY: Policy = {
  title: 'Privacy',
  headline: 'Your library is yours',
  summary:
    'Spinery has no account, no ads and no analytics. We never see your data, so we can’t sell it.',
  sections: [
    {
      icon: Smartphone,
      heading: 'Stored on this phone',
      text: 'Your books, shelves, sessions, quotes and settings are kept only on this phone. A file that you import is read here too.',
    },
    {
      icon: CloudOff,
      heading: 'No backup',
      text: 'Your library isn’t part of iCloud or Google backups, and doesn’t move to a new phone. Removing the app removes your library.',
    },
    {
      icon: Share,
      heading: 'What you share',
      text: 'The only thing that leaves your phone is a shelf image that you choose to share. It shows your spines, with their titles and authors, and your theme.',
    },
    {
      icon: Camera,
      heading: 'Camera and photos',
      text: 'The photo of a quote is read on your phone and then deleted. Spinery can add a shelf image to your photo library, and never looks at the photos there.',
    },
    {
      icon: CreditCard,
      heading: 'Purchases',
      text: 'Your app store takes the payment, under its own privacy policy. Spinery asks it only for prices and whether you have Spinery Plus, and never sees your name or payment details.',
    },
    {
      icon: Trash,
      heading: 'Deleting your data',
      text: '“Delete all data” in Settings erases your library and settings and clears the widget. It keeps your purchase.',
    },
  ],
};
