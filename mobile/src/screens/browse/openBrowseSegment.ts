import { openTab } from '../../navigation/rootNavigationRef';
import { type BrowseSegment, useBrowseStore } from '../../stores/browse';

/** Clears the search text, which an earlier search of another segment may have left. */
export function openBrowseSegment(segment: BrowseSegment): void {
  useBrowseStore.setState({ segment, text: '' });
  openTab('Browse');
}
