import { STAMP_NAMES, type StampName } from '@ripieno/core/ink/stamps';
import type { ReactNode } from 'react';
import { ChoiceField } from '../../../components/fields/ChoiceField';
import { toOptions } from '../../../components/fields/option';
import { SwitchField } from '../../../components/fields/SwitchField';
import { Sheet } from '../../../components/overlays/Sheet';
import { Row } from '../../../components/Stack';
import type { Marking } from '../ink/useMarking';
import { updateReaderSettings, useReaderSettings } from '../settings';
import { StampButton } from './ToolButtons';

const SIZE_OPTIONS = toOptions({ fine: 'Fine', medium: 'Medium', bold: 'Bold' });

export function MarkOptionsSheet({
  marking,
  onClose,
}: {
  marking: Marking;
  onClose: () => void;
}): ReactNode {
  const settings = useReaderSettings();

  function selectStamp(stamp: StampName): void {
    marking.selectTool(stamp);
    onClose();
  }

  return (
    <Sheet title="Sizes and stamps" onClose={onClose}>
      <ChoiceField
        label="Size of lines, stamps and text"
        options={SIZE_OPTIONS}
        value={settings.markSize}
        onChange={(markSize) => updateReaderSettings({ markSize })}
      />
      <Row gap="xs" wraps>
        {STAMP_NAMES.map((stamp) => (
          <StampButton
            key={stamp}
            stamp={stamp}
            isSelected={stamp === marking.tool}
            onSelect={selectStamp}
          />
        ))}
      </Row>
      {settings.isStylusOnly !== null && (
        <SwitchField
          label="Stylus only"
          hint="Your hand can rest on the page. Turn this off to mark with a finger."
          value={settings.isStylusOnly}
          onChange={(isStylusOnly) => updateReaderSettings({ isStylusOnly })}
        />
      )}
    </Sheet>
  );
}
