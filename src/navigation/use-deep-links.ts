import { useNavigation, type NavigationState } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { shallow } from 'zustand/shallow';
import { parseDeepLink } from '@/logic/deep-link';
import { getTier } from '@/logic/entitlement';
import { findRecord } from '@/logic/records';
import { hasPlusFeatures } from '@/logic/tier-limits';
import type { RouteParams } from '@/screens/routes';
import { useInterfaceStore, useLibraryStore, useServices } from '@/state/app-context';
import { createId } from '@/state/create-id';
import type { LibraryState } from '@/state/library-store';
import { useDismissDialog } from '@/state/use-dismiss-dialog';

type StackRoute = NavigationState['routes'][number];

function createRoute<Name extends keyof RouteParams>(
  name: Name,
  params: RouteParams[Name],
): StackRoute {
  return { key: `${name}-${createId()}`, name, params };
}

/** Returns the routes above the shelf for `url`: none for a deleted book, or an upgrade on Plus. */
function getLinkRoutes(url: string, { library, entitlementStatus }: LibraryState): StackRoute[] {
  const link = parseDeepLink(url);
  if (link.kind === 'book' && findRecord(library.books, link.bookId) !== undefined) {
    return [createRoute('BookDetail', { bookId: link.bookId })];
  }
  if (link.kind === 'upgrade' && !hasPlusFeatures(getTier(entitlementStatus))) {
    return [createRoute('Paywall', { feature: 'widget' })];
  }
  return [];
}

/** Reusing an open route keeps its screen mounted, with its scroll position or pending purchase. */
function findEqualRoute(
  routes: StackRoute[],
  { name, params }: StackRoute,
): StackRoute | undefined {
  return routes.find((route) => route.name === name && shallow(route.params, params));
}

/** Follows the widget's links, from a cold and from a warm start. */
export function useDeepLinks(): void {
  const navigation = useNavigation();
  const { links } = useServices();
  const store = useLibraryStore();
  const interfaceStore = useInterfaceStore();
  const dismissDialog = useDismissDialog();

  /** A changed form receives `beforeRemove` for the reset, and can cancel it. */
  function replaceRoutesAboveShelf(getRoutes: (openRoutes: StackRoute[]) => StackRoute[]): void {
    navigation.dispatch((state: NavigationState) => {
      const routes = [...state.routes.slice(0, 1), ...getRoutes(state.routes.slice(1))];
      // The type of `CommonActions.reset` is incompatible with `exactOptionalPropertyTypes`.
      return { type: 'RESET', payload: { ...state, routes, index: routes.length - 1 } };
    });
  }

  // The session recovery may already have opened its screens, which stay on top.
  const openInitialUrl = useEffectEvent((url: string | null) => {
    if (url === null) return;
    const linkRoutes = getLinkRoutes(url, store.getState());
    replaceRoutesAboveShelf((openRoutes) => [...linkRoutes, ...openRoutes]);
  });

  const openUrl = useEffectEvent(async (url: string) => {
    // Only the reader answers a confirmation.
    if (interfaceStore.getState().dialog?.content.kind === 'confirmation') return;
    // A changed form under a picker needs to open its own dialog.
    await dismissDialog();
    const linkRoutes = getLinkRoutes(url, store.getState());
    replaceRoutesAboveShelf((openRoutes) =>
      linkRoutes.map((route) => findEqualRoute(openRoutes, route) ?? route),
    );
  });

  useEffect(() => {
    links.getInitialUrl().then((url) => openInitialUrl(url), console.warn);
    return links.subscribe((url) => void openUrl(url));
  }, [links]);
}
