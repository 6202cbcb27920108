import NetInfo from '@react-native-community/netinfo';
import { focusManager, onlineManager } from '@tanstack/react-query';
import { AppState } from 'react-native';
import { SERVER_URL } from './server';

/** Tells react-query when the phone has a network and when the app is in front. */
export function watchConnectivity() {
  // By default netinfo would probe an address of Google's.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_URL}/api/health`,
    reachabilityTest: async (response) => response.status === 200,
  });
  // Unknown counts as online: a request will soon tell.
  onlineManager.setEventListener((setOnline) =>
    NetInfo.addEventListener(({ isConnected }) => setOnline(isConnected !== false)),
  );
  focusManager.setEventListener((setFocused) => {
    const listener = AppState.addEventListener('change', (state) => setFocused(state === 'active'));
    return () => listener.remove();
  });
}

/** Calls back when this copy of the app may stay connected while out of sight. Returns a function that gives way. */
export function awaitTurnToListen(onTurn: () => void) {
  onTurn();
  return () => {};
}

/** Lets a copy of the app that the member is looking at tell a notice first. A phone has no other. */
export async function giveWayToTabInFront() {}
