import type { ReactNode } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useGutter, useIsWideWindow } from '../../hooks/useLayout';
import { ChipRow } from '../../components/Chip';
import { Column } from '../../components/Stack';
import { useBrowseStore } from '../../stores/browse';
import { spacing } from '../../theme/tokens';
import { FilterChip } from './FilterChip';
import { RegionSheet } from './RegionSheet';

interface FilterBarProps {
  renderRegionSheet?: (onClose: () => void) => ReactNode;
  /** The segment's own filter chips. */
  children?: ReactNode;
}

export function RegionChip({
  renderRegionSheet = (onClose) => <RegionSheet onClose={onClose} />,
}: Pick<FilterBarProps, 'renderRegionSheet'>): ReactNode {
  const region = useBrowseStore((state) => state.region);
  return (
    <FilterChip
      label="Region"
      valueLabel={region}
      onClear={() => useBrowseStore.setState({ region: undefined })}
      renderSheet={renderRegionSheet}
    />
  );
}

/** A segment's row of filters, starting with the region. It scrolls sideways on a phone. */
export function FilterBar({ renderRegionSheet, children }: FilterBarProps): ReactNode {
  const gutterStyle = { paddingHorizontal: useGutter() };
  const chips = (
    <>
      <RegionChip renderRegionSheet={renderRegionSheet} />
      {children}
    </>
  );
  return useIsWideWindow() ? (
    <Column style={[styles.bar, gutterStyle]}>
      <ChipRow>{chips}</ChipRow>
    </Column>
  ) : (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.bar}
      contentContainerStyle={gutterStyle}
    >
      {chips}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ bar: { flexGrow: 0, flexShrink: 0, marginTop: -spacing.xs } });
