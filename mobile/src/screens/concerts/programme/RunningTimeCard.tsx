import type { Concert } from '@ripieno/core/contracts/concerts';
import { buildRunningOrder } from '@ripieno/core/music/programme';
import { formatCount } from '@ripieno/core/rules/text';
import { getWallTime } from '@ripieno/core/rules/wallClock';
import type { ReactNode } from 'react';
import { Banner } from '../../../components/Banner';
import { Row } from '../../../components/Stack';
import { StatTile } from '../../../components/StatTile';
import { updateConcert } from '../../../services/concerts';
import { describeRunningTime } from '../labels';

export function RunningTimeCard({ concert }: { concert: Concert }): ReactNode {
  const { finishesAt, untimedCount } = buildRunningOrder(concert);
  const isOverrunning = finishesAt !== null && finishesAt > concert.endsAt;
  return (
    <>
      <Row gap="md" align="stretch" wraps>
        <StatTile
          icon="hourglass-outline"
          tone="accent"
          value={describeRunningTime(concert) ?? '—'}
          label="Running time"
        />
        <StatTile
          icon="flag-outline"
          tone="warning"
          value={finishesAt ? getWallTime(finishesAt) : '—'}
          label={finishesAt ? 'Finish time' : `${formatCount(untimedCount, 'length')} missing`}
        />
      </Row>
      {/* Moving the end notifies everyone, so it is offered instead of following each edit. */}
      {isOverrunning && (
        <Banner
          tone="warning"
          icon="time-outline"
          message={`The schedule says that it ends at ${getWallTime(concert.endsAt)}.`}
          action={{
            label: `Use ${getWallTime(finishesAt)}`,
            onPress: () => updateConcert(concert.id, { endsAt: finishesAt }),
          }}
        />
      )}
    </>
  );
}
