import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Divider } from 'react-native-paper';
import { radii, spacing } from '../theme/tokens';
import { defineStyles } from '../theme/useTheme';
import { Touchable } from './Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button; it must then hold no other control. */
  onPress?: () => unknown;
}

export function Card({ onPress, style, ...props }: CardProps): ReactNode {
  const cardStyle = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={cardStyle} {...props} />
  ) : (
    <View style={cardStyle} {...props} />
  );
}

/** A card of rows, with a divider between each two. */
export function ListCard({ children }: { children: ReactNode }): ReactNode {
  return (
    <Card style={useStyles().list}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <Divider bold />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

const useStyles = defineStyles(({ colors, cardShadow }) => ({
  card: {
    gap: spacing.md,
    padding: spacing.lg - 2,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.cardEdge,
    backgroundColor: colors.card,
    boxShadow: cardShadow,
  },
  list: { gap: 0, paddingVertical: spacing.xs },
}));
