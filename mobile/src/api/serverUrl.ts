/** A phone build receives its server's origin at build time. */
export function getServerUrl(): string {
  const url = process.env.EXPO_PUBLIC_API_URL;
  if (!url) throw new Error('EXPO_PUBLIC_API_URL was not set when this app was built');
  return url;
}
