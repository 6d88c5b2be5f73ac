import { RADIUS, SPACING } from '../theme/metrics';
import { createStyleHook } from '../theme/theme';
import { TYPOGRAPHY } from '../theme/typography';

/** Has no `lineHeight`, which misaligns a single-line input on iOS. */
export const INPUT_FONT = { fontFamily: TYPOGRAPHY.body.fontFamily, fontSize: TYPOGRAPHY.body.fontSize };

export const useFieldStyles = createStyleHook((colors) => ({
  box: {
    minHeight: 46,
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
}));
