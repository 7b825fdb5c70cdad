import type { GroupFacet, GroupQuery } from '@ripieno/core/contracts/search';
import { sumBy } from '@ripieno/core/rules/numbers';
import { getRegionKey } from '@ripieno/core/rules/regions';
import { formatCount } from '@ripieno/core/rules/text';
import { type ReactNode, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/overlays/Sheet';
import { ResourceView } from '../../../components/states/ResourceView';
import { Touchable } from '../../../components/Touchable';
import { useGroupFacets } from '../../../services/browse';
import { clearGroupFilters, setGroupFilter } from '../../../stores/browse';
import { MIN_TARGET_SIZE } from '../../../theme/tokens';
import { FILTER_LABELS, listFacetOptions, useGroupQuery } from './groupFilters';

const MAX_REGION_CHIPS = 6;

function FacetChoices({ facet, query }: { facet: GroupFacet; query: GroupQuery }): ReactNode {
  const { name } = facet;
  // A typed region can be spelled differently from its facet value.
  const isSelected = (value: string): boolean =>
    name === 'region'
      ? getRegionKey(value) === getRegionKey(query.region ?? '')
      : value === query[name];
  const options = listFacetOptions(facet)
    .filter(
      ({ value }, index) => name !== 'region' || index < MAX_REGION_CHIPS || isSelected(value),
    )
    .map(({ value, label, count }) => ({
      value,
      label: `${label} (${count.toLocaleString('en')})`,
    }));
  if (options.length === 0) return null;
  return (
    <ChoiceField
      label={FILTER_LABELS[name]}
      options={options}
      value={options.find(({ value }) => isSelected(value))?.value}
      onChange={(value) => setGroupFilter(name, isSelected(value) ? undefined : value)}
    />
  );
}

/** Every group is either active or dormant, so that facet holds the total. */
function countResults(facets: GroupFacet[], { activity = 'active' }: GroupQuery): number {
  const options = facets.find(({ name }) => name === 'activity')?.options ?? [];
  return sumBy(options, ({ value, count }) =>
    activity === 'any' || activity === value ? count : 0,
  );
}

function AllFiltersSheet({ onClose }: { onClose: () => void }): ReactNode {
  const query = useGroupQuery();
  const facets = useGroupFacets(query);
  const footer = (
    <>
      <Button
        label={
          facets.data ? `Show ${formatCount(countResults(facets.data, query), 'group')}` : 'Done'
        }
        onPress={onClose}
      />
      <Button variant="link" label="Clear filters" onPress={clearGroupFilters} />
    </>
  );
  return (
    <Sheet title="Filters" onClose={onClose} footer={footer}>
      <ResourceView resource={facets}>
        {(items) =>
          items.map((facet) => <FacetChoices key={facet.name} facet={facet} query={query} />)
        }
      </ResourceView>
    </Sheet>
  );
}

export function AllFiltersButton(): ReactNode {
  const [isOpen, setOpen] = useState(false);

  function openSheet(): void {
    Keyboard.dismiss();
    setOpen(true);
  }

  return (
    <>
      <Touchable aria-label="All filters" onPress={openSheet} style={styles.button}>
        <Icon name="options-outline" />
      </Touchable>
      {isOpen && <AllFiltersSheet onClose={() => setOpen(false)} />}
    </>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TARGET_SIZE,
    height: MIN_TARGET_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
