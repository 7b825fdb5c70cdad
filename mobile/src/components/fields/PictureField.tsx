import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { usePicturePicker } from '../../hooks/usePicturePicker';
import type { PickedFile } from '../../api/upload';
import type { PictureSource } from '../../services/pictures';
import { radii } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Banner } from '../Banner';
import { Button } from '../Button';
import { Picture } from '../Picture';
import { RoundButton } from '../RoundButton';
import { Column, Row } from '../Stack';
import { FieldNotes, type FieldProps } from './FieldNotes';

interface PictureFieldProps extends FieldProps {
  /** A lower-case noun that completes "Add …", "Change …" and "Remove …". */
  label: string;
  shape: 'wide' | 'round' | 'logo';
  value: PictureSource | null;
  /** May upload at once: the button spins until its promise settles. */
  onChange: (picture: PickedFile | null) => unknown;
}

export function PictureField({
  label,
  shape,
  value,
  onChange,
  error,
  hint,
}: PictureFieldProps): ReactNode {
  const styles = useStyles();
  const { isDenied, errorMessage, pickPicture } = usePicturePicker(onChange);
  const preview = value !== null && (
    <Picture
      source={value}
      label={`Chosen ${label}`}
      contentFit={shape === 'logo' ? 'contain' : 'cover'}
      style={[styles.preview, styles[shape]]}
    />
  );
  return (
    <FieldNotes error={errorMessage ?? error} hint={hint}>
      <Column gap="sm">
        {shape === 'wide' && preview}
        <Row>
          {shape !== 'wide' && preview}
          <Button
            variant="secondary"
            icon="image-outline"
            label={`${value === null ? 'Add' : 'Change'} ${label}`}
            isDisabled={isDenied}
            onPress={pickPicture}
            style={styles.button}
          />
          {value !== null && (
            <RoundButton
              icon="trash-outline"
              label={`Remove ${label}`}
              surface="card"
              onPress={() => onChange(null)}
            />
          )}
        </Row>
        {isDenied && (
          <Banner
            tone="warning"
            icon="lock-closed-outline"
            message="Ripieno isn’t allowed to use your photos. Allow it in Settings to add one."
            action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
          />
        )}
      </Column>
    </FieldNotes>
  );
}

const useStyles = defineStyles(({ colors }) => ({
  preview: { backgroundColor: colors.control, borderRadius: radii.control },
  wide: { width: '100%', aspectRatio: 2 },
  round: { width: 56, height: 56, borderRadius: radii.pill },
  logo: { width: 56, height: 56, backgroundColor: colors.onSolid },
  button: { flex: 1 },
}));
