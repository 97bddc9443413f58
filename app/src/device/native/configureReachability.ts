import NetInfo from '@react-native-community/netinfo';

/** Points NetInfo's probe at the API server. Its default is a Google address. */
export function configureReachability(apiUrl: string): void {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: (response) => Promise.resolve(response.status === 200),
  });
}
