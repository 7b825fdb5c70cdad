import type { Part } from '@ripieno/core/contracts/groups';
import { groupByPart } from '@ripieno/core/music/parts';
import type { WorkSetup } from '@ripieno/core/music/stage/changeovers';
import { formatEquipment } from '@ripieno/core/music/stage/seats';
import { joinDetails } from '@ripieno/core/rules/text';
import type { ReactNode } from 'react';
import { Card } from '../../components/Card';
import { RoundButton } from '../../components/RoundButton';
import { Column, Row } from '../../components/Stack';
import { Text } from '../../components/Text';

interface WorkStepperProps {
  parts: Part[];
  setups: WorkSetup[];
  /** Undefined for the whole programme. */
  setup: WorkSetup | undefined;
  onChange: (itemId: string | undefined) => void;
}

function LineList({
  title,
  lines,
  emptyText,
}: {
  title: string;
  lines: string[];
  emptyText: string;
}): ReactNode {
  return (
    <Column gap="xs">
      <Text variant="label">{title}</Text>
      {(lines.length > 0 ? lines : [emptyText]).map((line, index) => (
        <Text key={index} variant="detail" color="secondary">
          {line}
        </Text>
      ))}
    </Column>
  );
}

function listTacetPlayers(parts: Part[], { unusedSeats }: WorkSetup): string[] {
  const occupiedSeats = unusedSeats.filter(({ name }) => name !== '');
  return groupByPart(parts, occupiedSeats).map(
    ({ part, items }) => `${part ?? 'Others'}: ${items.map(({ name }) => name).join(', ')}`,
  );
}

/** Steps through the programme, with what the crew changes before each work and who sits it out. */
export function WorkStepper({ parts, setups, setup, onChange }: WorkStepperProps): ReactNode {
  const index = setup ? setups.indexOf(setup) : -1;
  return (
    <Card>
      <Row>
        <RoundButton
          icon="chevron-back"
          label="Previous work"
          surface="card"
          isDisabled={!setup}
          onPress={() => onChange(setups[index - 1]?.itemId)}
        />
        <Column gap="none" fills aria-live="polite">
          <Text variant="strong" isCentered>
            {setup?.title ?? 'Whole programme'}
          </Text>
          <Text variant="caption" color="secondary" isCentered>
            {setup
              ? joinDetails(`${index + 1} of ${setups.length}`, formatEquipment(setup.equipment))
              : 'Step through the works'}
          </Text>
        </Column>
        <RoundButton
          icon="chevron-forward"
          label="Next work"
          surface="card"
          isDisabled={index === setups.length - 1}
          onPress={() => onChange(setups[index + 1]?.itemId)}
        />
      </Row>
      {setup && (
        <>
          <LineList
            title={index === 0 ? 'Opening set-up' : 'Before this work'}
            lines={setup.changes}
            emptyText={index === 0 ? 'As on the plan' : 'Nothing to change'}
          />
          <LineList
            title="Sitting out"
            lines={listTacetPlayers(parts, setup)}
            emptyText="Everyone plays"
          />
        </>
      )}
    </Card>
  );
}
