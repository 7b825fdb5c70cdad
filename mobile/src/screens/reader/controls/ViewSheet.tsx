import type { PartScoreSummary } from '@ripieno/core/contracts/scores';
import type { ReactNode } from 'react';
import { Button } from '../../../components/Button';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { toOptions } from '../../../components/fields/option';
import { Stepper } from '../../../components/fields/Stepper';
import { SwitchField } from '../../../components/fields/SwitchField';
import { Sheet } from '../../../components/overlays/Sheet';
import { Column } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { shareMarkedCopy, useHasUnsentInk } from '../../../services/ink';
import { formatPartName } from '../readerPages';
import { updateReaderSettings, useReaderSettings } from '../settings';
import { MAX_ZOOM } from '../viewport/framing';
import type { FramingControl } from '../viewport/useFraming';
import { useScreenShape } from '../viewport/usePageLayout';

const FIT_OPTIONS = toOptions({ page: 'Whole page', width: 'Page width' });

function ExportButton({ score }: { score: PartScoreSummary }): ReactNode {
  const hasUnsentInk = useHasUnsentInk(score.id);
  return (
    <>
      <Button
        label="Export my marked copy"
        icon="share-outline"
        variant="secondary"
        isDisabled={hasUnsentInk}
        onPress={() => shareMarkedCopy(score.id, formatPartName(score))}
      />
      {hasUnsentInk && (
        <Text variant="caption" color="secondary" isCentered>
          You can export once your latest marks have been sent.
        </Text>
      )}
    </>
  );
}

interface ViewSheetProps {
  score: PartScoreSummary;
  framing: FramingControl;
  onClose: () => void;
}

export function ViewSheet({ score, framing, onClose }: ViewSheetProps): ReactNode {
  const settings = useReaderSettings();
  const shape = useScreenShape();
  const fitsTwoPages = shape === 'wide';
  const isWholePage = settings.fit === 'page' && shape !== 'short';
  return (
    <Sheet title="View" onClose={onClose} footer={<ExportButton score={score} />}>
      {shape !== 'short' && (
        <ChoiceField
          label="Fit"
          options={FIT_OPTIONS}
          value={settings.fit}
          onChange={(fit) => {
            framing.setZoom(1);
            updateReaderSettings({ fit });
          }}
        />
      )}
      <Column gap="none">
        <Stepper
          label="Zoom"
          value={Math.round(framing.committedZoom * 100)}
          min={100}
          max={MAX_ZOOM * 100}
          step={25}
          formatValue={(percent) => `${percent}%`}
          onChange={(percent) => framing.setZoom(percent / 100)}
        />
        {isWholePage && fitsTwoPages && (
          <SwitchField
            label="Two pages side by side"
            hint="Each turn brings in one new page on the right."
            value={settings.showsTwoPages}
            onChange={(showsTwoPages) => updateReaderSettings({ showsTwoPages })}
          />
        )}
        {isWholePage && !(fitsTwoPages && settings.showsTwoPages) && (
          <SwitchField
            label="Half-page turns"
            hint="See the top of the next page while you finish this one."
            value={settings.hasHalfTurns}
            onChange={(hasHalfTurns) => updateReaderSettings({ hasHalfTurns })}
          />
        )}
        <SwitchField
          label="Dim stage"
          hint="Light notes on black, for the pit or a dark hall."
          value={settings.isDimmed}
          onChange={(isDimmed) => updateReaderSettings({ isDimmed })}
        />
      </Column>
    </Sheet>
  );
}
