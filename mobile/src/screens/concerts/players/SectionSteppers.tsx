import { MAX_SECTION_CHAIRS, type SectionPlan } from '@ripieno/core/contracts/chairs';
import type { Concert } from '@ripieno/core/contracts/concerts';
import { listFreePlayers } from '@ripieno/core/music/chairAssignment';
import { sumBy } from '@ripieno/core/rules/numbers';
import { formatCount, joinDetails } from '@ripieno/core/rules/text';
import { Fragment, type ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Chip, ChipRow } from '../../../components/Chip';
import { Stepper } from '../../../components/fields/Stepper';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { FieldBinding } from '../../../hooks/useSchemaForm';
import { describeSections, isTuttiPart } from '../chairLabels';

function createRosterPlan(part: string): SectionPlan {
  return { part, isRosterSized: true, divisionCount: 1, chairs: [] };
}

function resizePlan(plan: SectionPlan, chairCount: number): SectionPlan {
  const chairs = Array.from(
    { length: chairCount },
    (_value, index) => plan.chairs[index] ?? { instrument: null, doublings: [] },
  );
  return { ...plan, isRosterSized: false, chairs };
}

/** The number of chairs of each part. A part that is stepped to 0 stays listed until the form is saved. */
export function SectionSteppers({
  concert,
  value: plans,
  onChange,
  error,
}: FieldBinding<SectionPlan[]> & { concert: Concert }): ReactNode {
  const { parts, players } = concert;
  const countRoster = (part: string): number => listFreePlayers(players, part, []).length;
  const countPlanChairs = (plan: SectionPlan): number =>
    plan.isRosterSized ? Math.max(countRoster(plan.part), 1) : plan.chairs.length;
  const replacePlan = (plan: SectionPlan): void =>
    onChange(plans.map((other) => (other.part === plan.part ? plan : other)));
  const unusedParts = parts.filter(({ name }) => !plans.some(({ part }) => part === name));
  const rosterParts = parts.filter(
    ({ name, instrument }) => instrument !== 'conductor' && countRoster(name) > 0,
  );

  function addPart(part: string): void {
    const plan = createRosterPlan(part);
    onChange([...plans, isTuttiPart(parts, part) ? plan : resizePlan(plan, 1)]);
  }

  function renderPlan(plan: SectionPlan): ReactNode {
    const { part, isRosterSized } = plan;
    const isNewPart = !parts.some(({ name }) => name === part);
    const rosterHint = countRoster(part) > 0 ? 'From your roster' : 'Nobody on the roster';
    const canUseRoster =
      !isRosterSized &&
      isTuttiPart(parts, part) &&
      countRoster(part) > 0 &&
      countRoster(part) !== plan.chairs.length;
    return (
      <Fragment key={part}>
        <Stepper
          label={part}
          hint={joinDetails(
            describeSections([plan]),
            isNewPart ? 'Will be added to your parts' : isRosterSized && rosterHint,
          )}
          value={countPlanChairs(plan)}
          max={MAX_SECTION_CHAIRS}
          onChange={(chairCount) => replacePlan(resizePlan(plan, chairCount))}
        />
        {canUseRoster && (
          <ChipRow>
            <Chip
              label={`Use your roster’s ${countRoster(part)}`}
              onPress={() => replacePlan({ ...plan, isRosterSized: true })}
            />
          </ChipRow>
        )}
      </Fragment>
    );
  }

  return (
    <>
      {error ? <Banner tone="negative" icon="alert-circle-outline" message={error} /> : null}
      {plans.length > 0 && (
        <Column gap="none">
          <Text variant="heading" role="heading">
            {formatCount(sumBy(plans, countPlanChairs), 'chair')}
          </Text>
          {plans.map(renderPlan)}
        </Column>
      )}
      {plans.length === 0 && rosterParts.length > 0 && (
        <Button
          variant="secondary"
          icon="people-outline"
          label="The whole group plays"
          onPress={() => onChange(rosterParts.map(({ name }) => createRosterPlan(name)))}
        />
      )}
      {unusedParts.length > 0 && (
        <Column gap="xs">
          <Text variant="label" color="secondary">
            Add a part
          </Text>
          <ChipRow>
            {unusedParts.map(({ id, name }) => (
              <Chip key={id} label={name} icon="add" onPress={() => addPart(name)} />
            ))}
          </ChipRow>
        </Column>
      )}
    </>
  );
}
