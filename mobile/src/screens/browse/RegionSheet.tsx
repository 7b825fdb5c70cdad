import { getRegionKey } from '@ripieno/core/rules/regions';
import { matchesQuery } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import type { Option } from '../../components/fields/option';
import { OptionRow } from '../../components/fields/OptionRow';
import { SearchField } from '../../components/fields/SearchField';
import { Sheet } from '../../components/overlays/Sheet';
import { useUser } from '../../services/profile';
import { useRegionNames } from '../../services/regions';
import { useBrowseStore } from '../../stores/browse';

const MAX_VISIBLE_REGIONS = 60;

interface RegionSheetProps {
  /** The regions that have results, with their counts. They come before the country's list. */
  countedOptions?: Option<string>[];
  onClose: () => void;
}

/** The user's own region comes first. */
export function RegionSheet({ countedOptions = [], onClose }: RegionSheetProps): ReactNode {
  const region = useBrowseStore((state) => state.region);
  const [text, setText] = useState('');
  const typedName = text.trim();
  const ownRegionKey = getRegionKey(useUser().data?.region ?? '');
  const rankOption = ({ value }: Option<string>): number =>
    getRegionKey(value) === ownRegionKey ? 0 : 1;
  const optionsByKey = new Map<string, Option<string>>();
  for (const option of [
    ...countedOptions,
    ...useRegionNames().map((name) => ({ value: name, label: name })),
    { value: typedName, label: `Use “${typedName}”` },
  ]) {
    const key = getRegionKey(option.value);
    if (key && !optionsByKey.has(key) && matchesQuery(option.value, typedName))
      optionsByKey.set(key, option);
  }

  function selectRegion(value: string): void {
    useBrowseStore.setState({ region: value });
    onClose();
  }

  return (
    <Sheet
      title="Region"
      onClose={onClose}
      toolbar={<SearchField label="Find or type a region" value={text} onChange={setText} />}
    >
      <View role="radiogroup" aria-label="Region">
        {[...optionsByKey.values()]
          .sort((first, second) => rankOption(first) - rankOption(second))
          .slice(0, MAX_VISIBLE_REGIONS)
          .map(({ value, label, detail }) => (
            <OptionRow
              key={value}
              role="radio"
              label={label}
              detail={detail}
              isSelected={value === region}
              onPress={() => selectRegion(value)}
            />
          ))}
      </View>
    </Sheet>
  );
}
