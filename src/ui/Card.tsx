import { Children, Fragment, isValidElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { CARD_SHADOW, RADIUS, SPACING } from './theme/metrics';
import { createStyleHook } from './theme/theme';

interface CardProps {
  /** `rows` draws a divider between children; `padded` insets and spaces them; `plain` does neither. */
  variant?: 'rows' | 'padded' | 'plain';
  children: ReactNode;
}

function Divider(): ReactNode {
  return <View style={useStyles().divider} />;
}

function insertDividers(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

export function Card({ variant = 'rows', children }: CardProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, styles.top, styles.bottom, styles.shadow, variant === 'padded' && styles.padded]}>
      {variant === 'rows' ? insertDividers(children) : children}
    </View>
  );
}

interface CardSegmentProps {
  isFirst: boolean;
  isLast: boolean;
  children: ReactNode;
}

/** One row of a card in a virtualized list, where no view can wrap all rows. */
export function CardSegment({ isFirst, isLast, children }: CardSegmentProps): ReactNode {
  const styles = useStyles();
  return (
    <View style={[styles.sides, isFirst && styles.top, isLast && [styles.bottom, styles.lastSegment]]}>
      {!isFirst && <Divider />}
      {children}
    </View>
  );
}

const useStyles = createStyleHook((colors) => ({
  sides: {
    backgroundColor: colors.surface,
    borderColor: colors.border,
    borderLeftWidth: 1,
    borderRightWidth: 1,
    overflow: 'hidden',
  },
  top: { borderTopWidth: 1, borderTopLeftRadius: RADIUS.card, borderTopRightRadius: RADIUS.card },
  bottom: { borderBottomWidth: 1, borderBottomLeftRadius: RADIUS.card, borderBottomRightRadius: RADIUS.card },
  // FlashList can ignore a change in height of one point, so the bottom border must add none.
  lastSegment: { marginBottom: -1 },
  shadow: { boxShadow: CARD_SHADOW },
  padded: { padding: SPACING.lg, gap: SPACING.md },
  divider: { height: 1, backgroundColor: colors.divider },
}));
