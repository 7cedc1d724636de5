import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarX from 'lucide-react-native/icons/calendar-x';
import CreditCard from 'lucide-react-native/icons/credit-card';
import Library from 'lucide-react-native/icons/library';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Scale from 'lucide-react-native/icons/scale';
import Sparkles from 'lucide-react-native/icons/sparkles';
import { FREE_BOOK_LIMIT } from '@/logic/tier-limits';
import type { Policy } from './PolicyPage';

export const TERMS_OF_USE: Policy = {
  title: 'Terms of Use',
  headline: 'In plain words',
  summary:
    'These terms apply when you use Spinery, together with those of the store you got it from.',
  sections: [
    {
      icon: Sparkles,
      heading: 'Free and Plus',
      text: `Spinery is free for ${FREE_BOOK_LIMIT} books, one shelf and three themes. Spinery Plus removes those limits and adds reading sessions, stats, quote capture and the widget. The monthly, yearly and lifetime plans unlock the same features.`,
    },
    {
      icon: CreditCard,
      heading: 'Payment and renewal',
      text: 'Your store account is charged the price shown when you confirm a purchase. Monthly and yearly plans renew automatically until you cancel. Lifetime is one payment and never renews.',
    },
    {
      icon: CalendarX,
      heading: 'Cancelling and refunds',
      text: 'Cancel in your store account at least 24 hours before the next renewal. You keep Plus until the end of the period you paid for. Removing the app or deleting your data doesn’t cancel a plan. Refunds are handled by the store.',
    },
    {
      icon: Library,
      heading: 'When a plan ends',
      text: 'Everything you saved stays, and you can still view, edit, rearrange and delete it. Stats, Plus themes, the widget and adding anything beyond the free limits need Plus again.',
    },
    {
      icon: RotateCcw,
      heading: 'Restoring a purchase',
      text: 'After a reinstall, or on another phone with the same store account, use Restore Purchases in Settings. It brings back Plus, but not your library. Offline, Plus works for 7 days after the store last confirmed it.',
    },
    {
      icon: BookOpen,
      heading: 'Your content',
      text: 'We claim no rights in what you add. Quotes are for your personal use, and you are responsible for the images that you share.',
    },
    {
      icon: Scale,
      heading: 'Licence and liability',
      text: 'Spinery is licensed to you for personal use and provided as it is. Your phone holds the only copy of your library, so we can’t recover it if it is lost. Nothing here limits your statutory rights.',
    },
  ],
};
