import { MARKER_KINDS } from '@ripieno/core/contracts/stage';
import { MARKER_NAMES } from '@ripieno/core/music/stage/markers';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { Chip } from '../../components/Chip';
import { insertMarker } from './editorActions';
import { MARKER_ICONS } from './labels';
import { DragSource } from './StageDragArea';
import type { EditorProps } from './useStageEditor';

/** Markers to tap, or to drag onto the stage. */
export function MarkerPalette({ editor }: EditorProps): ReactNode {
  return (
    <View role="group" aria-label="Add to the stage">
      <ScrollView horizontal showsHorizontalScrollIndicator={false}>
        {MARKER_KINDS.map((kind) => (
          <DragSource
            key={kind}
            icon={MARKER_ICONS[kind]}
            isVerticalOnly
            onPlace={(point) => insertMarker(editor, kind, point)}
          >
            {(onPress) => <Chip label={MARKER_NAMES[kind]} icon="add" onPress={onPress} />}
          </DragSource>
        ))}
      </ScrollView>
    </View>
  );
}
