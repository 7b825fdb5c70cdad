import { Linking, Platform } from 'react-native';

/** Searches for `location` in the device's own maps app or, without one, on the web. */
export async function openMap(location: string): Promise<void> {
  const query = encodeURIComponent(location);
  const webUrl = `https://www.openstreetmap.org/search?query=${query}`;
  const url = Platform.select({ ios: `maps://?q=${query}`, android: `geo:0,0?q=${query}` });
  await Linking.openURL(url ?? webUrl).catch(() => Linking.openURL(webUrl));
}
