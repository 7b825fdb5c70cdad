import type { Part } from '@ripieno/core/contracts/groups';
import type { LibraryWork } from '@ripieno/core/contracts/scores';
import { formatShortWorkTitle } from '@ripieno/core/music/workTitles';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { DataTable, type TableColumn } from '../../components/DataTable';
import type { IconName } from '../../components/Icon';
import { IconTile } from '../../components/IconTile';
import { SectionHeading } from '../../components/SectionHeading';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { spacing, type Tone } from '../../theme/tokens';
import { type Coverage, describeCoverage, getCoverage, listMissingParts } from './coverage';

const COVERAGE_STYLES: Record<Coverage, { label: string; icon: IconName; tone: Tone }> = {
  present: { label: 'Has a file', icon: 'checkmark', tone: 'positive' },
  missing: { label: 'Missing', icon: 'alert', tone: 'warning' },
  unneeded: { label: 'Not needed', icon: 'remove', tone: 'neutral' },
};

const MIN_COLUMN_WIDTH = 48;
const HEADER_CHARACTER_WIDTH = 7;

interface CoverageGridProps {
  title: string;
  works: LibraryWork[];
  parts: Part[];
  onOpenWork: (workId: string) => void;
}

function buildPartColumn({ id, name }: Part): TableColumn<LibraryWork> {
  return {
    key: id,
    title: name,
    width: Math.max(MIN_COLUMN_WIDTH, name.length * HEADER_CHARACTER_WIDTH + spacing.md),
    isCentered: true,
    renderCell(work) {
      const { label, icon, tone } = COVERAGE_STYLES[getCoverage(work, name)];
      return (
        <View accessible role="img" aria-label={`${name}: ${label}`}>
          <IconTile icon={icon} tone={tone} size={30} />
        </View>
      );
    },
  };
}

export function CoverageLegend(): ReactNode {
  return (
    <Row gap="md" wraps style={styles.legend}>
      {Object.values(COVERAGE_STYLES).map(({ label, icon, tone }) => (
        <Row key={label} gap="xs">
          <IconTile icon={icon} tone={tone} size={22} />
          <Text variant="caption" color="secondary">
            {label}
          </Text>
        </Row>
      ))}
    </Row>
  );
}

/** Works against parts. A part that none of the works needs or has is left out. */
export function CoverageGrid({ title, works, parts, onOpenWork }: CoverageGridProps): ReactNode {
  if (works.length === 0) return null;
  const usedParts = parts.filter(({ name }) =>
    works.some((work) => getCoverage(work, name) !== 'unneeded'),
  );
  const missingCount = works.flatMap((work) => listMissingParts(work, parts)).length;
  return (
    <>
      <SectionHeading
        title={title}
        note={missingCount > 0 ? `${missingCount} missing` : undefined}
      />
      <DataTable
        label={title}
        columns={[
          { title: 'Work', renderCell: formatShortWorkTitle },
          ...usedParts.map(buildPartColumn),
        ]}
        items={works}
        getKey={(work) => work.id}
        getSubtitle={(work) => describeCoverage(work, parts)}
        onPressItem={(work) => onOpenWork(work.id)}
      />
    </>
  );
}

const styles = StyleSheet.create({ legend: { paddingHorizontal: spacing.xs } });
