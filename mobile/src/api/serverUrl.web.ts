import type * as Native from './serverUrl';

/** By default, the web app talks to the server that serves it. */
export const getServerUrl: typeof Native.getServerUrl = () =>
  process.env.EXPO_PUBLIC_API_URL ?? window.location.origin;
