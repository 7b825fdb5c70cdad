import NetInfo from '@react-native-community/netinfo';
import type { ServerMessage } from '@ripieno/core/contracts/socket';
import { AppState, Platform } from 'react-native';
import { getServerUrl } from '../api/serverUrl';
import { createSocket } from '../api/socket';
import { invalidateTopics } from '../offline/queryClient';
import { resumeQueue } from '../offline/writeQueue';
import type { PushGateway } from '../ports/pushGateway';
import { setOnline } from '../stores/connection';
import { useSessionStore } from '../stores/session';
import { patchCachedConcertAnswer } from './concerts';
import { patchCachedEvent } from './events';
import { handleInkMessage, syncInk } from './inkSync';
import { deliverOnce } from './pushDelivery';
import { mergeCachedMarks, refetchRollCall } from './rollCall';

function handleMessage(message: ServerMessage, pushGateway: PushGateway): void {
  // The socket outlives a sign-out until React has unmounted its owner.
  if (!useSessionStore.getState().credentials) return;
  switch (message.type) {
    case 'ready':
      setOnline(true);
      void resumeQueue();
      void invalidateTopics();
      syncInk();
      return;
    case 'pong':
      return;
    case 'invalidate':
      void invalidateTopics(message.topics);
      return;
    case 'rsvpCounts':
      patchCachedEvent(message.eventId, { rsvpCounts: message.rsvpCounts });
      void invalidateTopics(['rsvps']);
      void refetchRollCall(message.eventId);
      return;
    case 'myAnswer':
      patchCachedEvent(message.eventId, { myAnswer: message.myAnswer, myReason: message.myReason });
      patchCachedConcertAnswer(message.eventId, message.myAnswer);
      return;
    case 'marks':
      mergeCachedMarks(message.eventId, message.marks);
      void invalidateTopics(['attendance']);
      return;
    case 'ink':
      handleInkMessage(message);
      return;
    case 'inboxItem':
      void invalidateTopics(['inbox']);
      deliverOnce(pushGateway, [message.item], 'socket');
      return;
  }
}

/** Keeps the socket open while the app is active and has a network. Returns a stop function. */
export function startRealtime(token: string, pushGateway: PushGateway): () => void {
  let hasNetwork = true;
  const socket = createSocket(token, {
    onMessage: (message) => handleMessage(message, pushGateway),
    onFailure() {
      // A response that was handled just after the network was lost has marked the app online.
      if (!hasNetwork) setOnline(false);
    },
  });
  socket.connect();

  // NetInfo would otherwise probe a third party's host.
  NetInfo.configure({
    reachabilityUrl: `${getServerUrl()}/health`,
    reachabilityTest: (response) => Promise.resolve(response.ok),
  });
  const removeNetworkListener = NetInfo.addEventListener(({ isConnected }) => {
    const hadNetwork = hasNetwork;
    hasNetwork = isConnected !== false;
    if (hasNetwork && !hadNetwork) socket.connect();
    if (!hasNetwork && hadNetwork) setOnline(false);
  });

  // A phone suspends timers in the background, so the heartbeat would stop. A browser tab runs on.
  const appStateSubscription = AppState.addEventListener('change', (state) => {
    if (state === 'active') socket.connect();
    if (state === 'background' && Platform.OS !== 'web') socket.disconnect();
  });

  return () => {
    removeNetworkListener();
    appStateSubscription.remove();
    socket.disconnect();
  };
}
