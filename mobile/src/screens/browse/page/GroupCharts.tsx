import { useNavigation } from '@react-navigation/native';
import type { GroupPage } from '@ripieno/core/contracts/groupPages';
import { getInstrument } from '@ripieno/core/music/instruments';
import { formatCount } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { SectionHeading } from '../../../components/SectionHeading';
import { CATEGORY_LABELS } from '../../groups/labels';
import { getMemberNoun } from '../labels';
import { type Bar, BarChartCard } from './BarChartCard';

const MAX_PART_BARS = 8;

export function ComposerChart({ page }: { page: GroupPage }): ReactNode {
  const navigation = useNavigation();
  if (page.topComposers.length === 0) return null;
  const bars = page.topComposers.map(({ name, surname, concertCount }): Bar => {
    const isSurnameShared =
      page.topComposers.filter((other) => other.surname === surname).length > 1;
    const label = isSurnameShared ? name : surname;
    return {
      label,
      value: concertCount,
      tone: 'accent',
      onPress: () => navigation.navigate('GroupHistory', { groupId: page.id, text: label }),
    };
  });
  return (
    <>
      <SectionHeading title={page.type === 'choir' ? 'Most sung' : 'Most played'} />
      <BarChartCard bars={bars} describeValue={(count) => formatCount(count, 'concert')} />
    </>
  );
}

/** A choir or a small ensemble is shown part by part, and a larger group by family. */
function listSectionBars(partSizes: GroupPage['partSizes']): Bar[] {
  const barsByLabel = new Map<string, Bar>();
  for (const { part, instrument, memberCount } of partSizes) {
    if (instrument === 'conductor') continue;
    const category = getInstrument(instrument)?.category ?? 'other';
    const label = partSizes.length > MAX_PART_BARS ? CATEGORY_LABELS[category] : part;
    barsByLabel.set(label, {
      label,
      tone: category,
      value: (barsByLabel.get(label)?.value ?? 0) + memberCount,
    });
  }
  return [...barsByLabel.values()];
}

export function SectionChart({ page }: { page: GroupPage }): ReactNode {
  const bars = listSectionBars(page.partSizes);
  if (bars.length === 0) return null;
  return (
    <>
      <SectionHeading title="Sections" />
      <BarChartCard
        bars={bars}
        describeValue={(count) => formatCount(count, getMemberNoun(page))}
      />
    </>
  );
}
