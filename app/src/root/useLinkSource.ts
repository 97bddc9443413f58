import type { LinkingOptions } from '@react-navigation/native';
import { useEffect, useMemo, useRef } from 'react';
import { Linking } from 'react-native';
import type { RouteParams } from '../navigation/routeParams';

export type LinkSource = Pick<LinkingOptions<RouteParams>, 'getInitialURL' | 'subscribe'>;

/**
 * Delivers each link to the navigator once. By default the navigator misses a link that arrives
 * before it mounts, and opens the launch link again after each sign-in and rendering error.
 */
export function useLinkSource(): LinkSource {
  const pendingUrl = useRef<Promise<string | null>>(null);
  const navigatorListener = useRef<(url: string) => void>(null);

  useEffect(() => {
    pendingUrl.current = Linking.getInitialURL().catch(() => null);

    const subscription = Linking.addEventListener('url', ({ url }) => {
      if (navigatorListener.current) {
        navigatorListener.current(url);
      } else {
        pendingUrl.current = Promise.resolve(url);
      }
    });
    return () => subscription.remove();
  }, []);

  return useMemo(
    () => ({
      getInitialURL: () => pendingUrl.current,

      subscribe(listener) {
        pendingUrl.current = null;
        navigatorListener.current = listener;
        return () => {
          navigatorListener.current = null;
        };
      },
    }),
    [],
  );
}
