import { Image, type ImageProps } from 'expo-image';
import { type ReactNode, useMemo } from 'react';
import { getImageSource, type PictureSource } from '../services/pictures';

interface PictureProps extends Pick<ImageProps, 'style' | 'contentFit'> {
  source: PictureSource;
  /** The accessible name. Omit it for a picture that only decorates. */
  label?: string;
}

export function Picture({ source, label = '', ...imageProps }: PictureProps): ReactNode {
  // In a browser, a new source object would download the picture again.
  const imageSource = useMemo(() => getImageSource(source), [source]);
  return (
    <Image
      source={imageSource}
      recyclingKey={imageSource.uri}
      accessible={label !== ''}
      accessibilityLabel={label}
      // A disk cache would outlive signing out.
      cachePolicy="memory"
      {...imageProps}
    />
  );
}
