import { createContext, memo, use, type ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';

import { Icon, type Glyph } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACE, TARGET_SIZE, useColors } from './theme';
import { Touchable } from './touchable';

export interface ButtonProps {
  label: string;
  onPress(): void;
  /** One filled button to a screen: its main action. */
  kind?: 'filled' | 'outlined' | 'text';
  destructive?: boolean;
  icon?: Glyph;
  disabled?: boolean;
  /** Shows that the work is under way, and takes no second tap. */
  busy?: boolean;
  /** For a screen reader, where the label alone would not say which one: "Remove line 2". */
  'aria-label'?: string;
  /** In pixels. For a fixed bar of several buttons, which would otherwise fill a phone's screen. */
  maxFontSize?: number;
  style?: StyleProp<ViewStyle>;
}

const IsInButtonRowContext = createContext(false);

/** Buttons that fill each line of the row, also when they wrap. */
export function ButtonRow({ children }: { children: ReactNode }): ReactNode {
  return (
    <IsInButtonRowContext value>
      <Row wrap>{children}</Row>
    </IsInButtonRowContext>
  );
}

export const Button = memo(function Button({
  label,
  kind = 'outlined',
  destructive,
  icon,
  disabled,
  busy,
  maxFontSize,
  style,
  ...rest
}: ButtonProps): ReactNode {
  const colors = useColors();
  const isInButtonRow = use(IsInButtonRowContext);
  const accent = destructive ? colors.error : colors.primary;
  const filled = disabled ? colors.neutral : { fill: accent, ink: destructive ? colors.onError : colors.onPrimary };
  const plain = { fill: undefined, ink: disabled ? colors.outline : accent };
  const { fill, ink } = kind === 'filled' ? filled : plain;
  const border = kind === 'outlined' && { borderWidth: 1, borderColor: disabled ? colors.hairline : colors.outline };
  return (
    <Touchable
      {...rest}
      disabled={disabled || busy}
      isFilled={kind === 'filled'}
      aria-busy={busy}
      style={[
        styles.button,
        kind === 'text' && styles.text,
        fill !== undefined && { backgroundColor: fill },
        border,
        isInButtonRow && styles.grow,
        style,
      ]}
    >
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : icon && <Icon glyph={icon} color={ink} size={20} />}
      <Text strong center color={ink} maxFontSize={maxFontSize}>
        {label}
      </Text>
    </Touchable>
  );
});

interface IconButtonProps {
  icon: Glyph;
  label: string;
  onPress(): void;
}

export const IconButton = memo(function IconButton({ icon, label, onPress }: IconButtonProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable aria-label={label} onPress={onPress} style={styles.round}>
      <Icon glyph={icon} color={colors.text} size={24} />
    </Touchable>
  );
});

/** A list under a floating button ends with this much space, so that the button never hides its last row. */
export const FLOATING_BUTTON_CLEARANCE = 112;

export function FloatingButton(props: Pick<ButtonProps, 'label' | 'icon' | 'onPress'>): ReactNode {
  return <Button {...props} kind="filled" style={styles.floating} />;
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACE.sm,
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.control,
  },
  grow: { flexGrow: 1 },
  text: { paddingHorizontal: SPACE.sm },
  round: { alignItems: 'center', justifyContent: 'center', borderRadius: TARGET_SIZE / 2 },
  floating: {
    position: 'absolute',
    right: SPACE.md,
    bottom: SPACE.md,
    zIndex: 1,
    minHeight: 56,
    paddingRight: SPACE.lg,
    borderRadius: RADIUS.card,
    boxShadow: '0 4px 14px rgba(0, 0, 0, 0.28)',
  },
});
