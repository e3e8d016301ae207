import { useEffect, useState } from 'react';
import { Keyboard } from 'react-native';

import { useServices } from './shared/hooks/useServices';

// NavigationContainer's `linking` prop is not used: it renders nothing until the initial URL
// resolves, and it misses a URL that arrives while storage is loading.

const URL_PATTERN = /^landfall:\/\/(\w+)\/?(?:\?(.*))?$/;

/** Returns the `{ name, params }` of the route that `url` opens, or null if there is none. */
function parseLink(url, linkId) {
  const [, path, query = ''] = URL_PATTERN.exec(url) ?? [];
  switch (path) {
    case 'sos': {
      const source = query.split('&').includes('source=widget') ? 'widget' : 'app';
      return { name: 'SosMission', params: { source, linkId } };
    }
    case 'home':
      return { name: 'Tabs', params: { screen: 'Home' } };
    case 'milestones':
      return { name: 'Tabs', params: { screen: 'Timeline', params: { section: 'milestones' } } };
    case 'plans':
      return { name: 'IfThenPlans' };
    default:
      return null;
  }
}

/** Returns the route of the latest link from a widget or a notification, or null before the first. */
export function useLinkRoute() {
  const { generateId, linking, pushGateway } = useServices();
  const [linkRoute, setLinkRoute] = useState(null);

  useEffect(() => {
    function handleUrl(url) {
      const route = url ? parseLink(url, generateId()) : null;
      if (route !== null) {
        setLinkRoute(route);
      }
    }

    // If an initial URL is unreadable, the app stays on its first page.
    linking.getInitialURL().then(handleUrl, () => {});
    pushGateway.getInitialUrl().then(handleUrl, () => {});
    const subscriptions = [
      linking.addEventListener('url', ({ url }) => handleUrl(url)),
      pushGateway.addUrlListener(handleUrl),
    ];
    return () => subscriptions.forEach(subscription => subscription.remove());
  }, [generateId, linking, pushGateway]);

  return linkRoute;
}

/** Opens a result of `useLinkRoute`. During onboarding and recovery, only SOS has a route. */
export function openLinkRoute(navigation, { name, params }) {
  const { routeNames, routes } = navigation.getRootState();
  // The Day 0 page appears only once, and returning to the tabs would dismiss it.
  const wouldDismissDayZero = name === 'Tabs' && routes.some(route => route.name === 'DayZero');
  if (!routeNames.includes(name) || wouldDismissDayZero) {
    return;
  }
  Keyboard.dismiss();
  // SOS removes no page, so a form keeps its input and its discard guard cannot block SOS.
  navigation.navigate(name, params, name === 'SosMission' ? { merge: true } : { pop: true });
}
