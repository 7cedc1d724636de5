import { useEffect } from 'react';
import { useToastTimeout } from '@/features/overlays/use-toast-timeout';
import { useEntitlementSync } from '@/features/paywall/use-entitlement-sync';
import { useSessionPersistence } from '@/features/sessions/use-session-persistence';
import { useWidgetSync } from '@/features/widget/use-widget-sync';
import { useServices } from '@/state/app-context';
import { useDeepLinks } from './use-deep-links';

/** The work that runs for as long as the app is open. It mounts when the navigator is ready. */
export function BackgroundTasks(): null {
  const { temporaryFiles } = useServices();
  useEntitlementSync();
  useSessionPersistence();
  useWidgetSync();
  useDeepLinks();
  useToastTimeout();

  // A kill can leave a quote photo or an exported image behind.
  useEffect(() => {
    temporaryFiles.deleteAllFiles().catch(console.warn);
  }, [temporaryFiles]);

  return null;
}
