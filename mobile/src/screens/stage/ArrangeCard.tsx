import { type Arrangement, ARRANGEMENTS } from '@ripieno/core/contracts/stage';
import { ARRANGEMENT_RULES, suggestArrangement } from '@ripieno/core/music/seating/arrangements';
import { seatEveryone } from '@ripieno/core/music/seating/seatEveryone';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ChoiceField } from '../../components/fields/ChoiceField';
import { Text } from '../../components/Text';
import type { EditorProps } from './useStageEditor';

const ARRANGEMENT_OPTIONS = ARRANGEMENTS.map((value) => ({
  value,
  label: ARRANGEMENT_RULES[value].name,
}));

export function ArrangeCard({ editor }: EditorProps): ReactNode {
  const { plan, sections, seats } = editor;
  const [chosenArrangement, setChosenArrangement] = useState<Arrangement>();
  const arrangement = chosenArrangement ?? plan.stage.arrangement ?? suggestArrangement(sections);
  const hint =
    sections.length === 0
      ? 'Nobody to seat yet. Add chairs on the Players tab, or give your members a part.'
      : seats.length > 0 && 'Replaces all the seats. You can undo it.';

  return (
    <Card>
      <ChoiceField
        label="Arrangement"
        options={ARRANGEMENT_OPTIONS}
        value={arrangement}
        onChange={setChosenArrangement}
      />
      <Button
        label="Seat everyone"
        isDisabled={sections.length === 0}
        onPress={() =>
          editor.commitPlan(
            seatEveryone(plan, { sections, arrangement, createId: randomUUID }),
            'seating everyone',
          )
        }
      />
      {hint && (
        <Text variant="caption" color="secondary" isCentered>
          {hint}
        </Text>
      )}
    </Card>
  );
}
