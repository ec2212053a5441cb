import { type ReactNode, type Ref, use, useImperativeHandle, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, type TextInputProps, View } from 'react-native';

import { useWallet } from '../../lock/useWallet';
import { usePalette } from '../../theme/Theme';
import { IconButton } from './Button';
import type { Glyph } from './glyphs';
import { Icon } from './Icon';
import { KeepInViewContext } from './Scroller';
import { Spoken } from './Spoken';
import { type Press, Tap } from './Tap';
import { Txt } from './Txt';

interface InputProps extends Readonly<TextInputProps> {
  readonly ref?: Ref<TextInput>;
  readonly mono?: boolean;
}

/** Nothing typed here is corrected, learnt by the keyboard or offered to autofill. */
function Input({ mono, onChangeText, className, ...rest }: InputProps): ReactNode {
  const palette = usePalette();
  const { autoLock } = useWallet();
  return (
    <TextInput
      autoComplete="off"
      autoCorrect={false}
      spellCheck={false}
      importantForAutofill="no"
      maxFontSizeMultiplier={2}
      placeholderTextColor={palette.faint}
      cursorColor={palette.accent}
      textAlignVertical={rest.multiline ? 'top' : 'center'}
      onChangeText={(text) => {
        onChangeText?.(text);
        autoLock.touch();
      }}
      className={`min-w-0 flex-1 text-[16px] text-ink web:outline-none ${mono ? 'font-mono' : 'font-regular'} ${className ?? ''}`}
      {...rest}
    />
  );
}

interface Captions {
  readonly label: string;
  readonly error?: string;
  readonly hint?: string;
}

interface FrameProps extends Captions {
  readonly ref: Ref<View>;
  readonly focused?: boolean;
  readonly children: ReactNode;
}

function Frame({ ref, label, error, hint, focused, children }: FrameProps): ReactNode {
  const resting = focused ? 'border-accent' : 'border-rule';
  return (
    <View ref={ref} collapsable={false} className="gap-1.5">
      <Txt type="label" tone="soft" aria-hidden>
        {label}
      </Txt>
      <View className={`flex-row items-center border bg-well ${error ? 'border-danger' : resting}`}>
        {children}
      </View>
      {error !== undefined && (
        <Spoken type="small" tone="danger">
          {error}
        </Spoken>
      )}
      {error === undefined && hint !== undefined && (
        <Txt type="small" tone="soft">
          {hint}
        </Txt>
      )}
    </View>
  );
}

export interface FieldProps extends InputProps, Captions {
  /** An icon button inside the field. */
  readonly trailing?: ReactNode;
}

export function Field({ label, error, hint, trailing, onBlur, ...input }: FieldProps): ReactNode {
  const keepInView = use(KeepInViewContext);
  const frame = useRef<View>(null);
  const [focused, setFocused] = useState(false);
  return (
    <Frame ref={frame} label={label} error={error} hint={hint} focused={focused}>
      <Input
        aria-label={label}
        className={`px-3 ${input.multiline ? 'min-h-24 py-3' : 'min-h-[46px] py-2'}`}
        onFocus={() => {
          setFocused(true);
          keepInView(frame.current);
        }}
        onBlur={(event) => {
          setFocused(false);
          keepInView(null);
          onBlur?.(event);
        }}
        {...input}
      />
      {trailing}
    </Frame>
  );
}

interface PickFieldProps extends Captions {
  /** Focusing it scrolls it into view. */
  readonly ref?: Ref<{ focus(): void }>;
  readonly value: string | null;
  readonly placeholder?: string;
  readonly icon?: Glyph;
  /** The icon that says what a press does. */
  readonly action?: Glyph;
  readonly onPress: Press;
  readonly onClear?: () => void;
}

/** A field whose value is chosen in an overlay. */
export function PickField(props: PickFieldProps): ReactNode {
  const {
    ref,
    value,
    placeholder = '',
    icon,
    action = 'down',
    onPress,
    onClear,
    ...captions
  } = props;
  const { t } = useTranslation();
  const keepInView = use(KeepInViewContext);
  const frame = useRef<View>(null);
  useImperativeHandle(ref, () => ({ focus: () => keepInView(frame.current) }));
  const clear = value === null ? undefined : onClear;
  return (
    <Frame ref={frame} {...captions}>
      <Tap
        grow
        aria-label={`${captions.label}: ${value ?? placeholder}`}
        onPress={onPress}
        className="min-h-[46px] flex-row items-center gap-2.5 px-3 py-2">
        {icon && <Icon name={icon} tone="soft" />}
        <Txt type="input" tone={value === null ? 'faint' : 'ink'} className="flex-1">
          {value ?? placeholder}
        </Txt>
        {!clear && <Icon name={action} size={18} tone="soft" />}
      </Tap>
      {clear && (
        <IconButton
          icon="close"
          tone="soft"
          label={t('actions.clearField', { label: captions.label })}
          onPress={clear}
        />
      )}
    </Frame>
  );
}

interface SearchProps {
  readonly label: string;
  readonly value: string;
  readonly onChange: (value: string) => void;
}

export function SearchField({ label, value, onChange }: SearchProps): ReactNode {
  const { t } = useTranslation();
  return (
    <View className="flex-row items-center gap-2 rounded-search border border-ink pl-3">
      <Icon name="search" size={18} />
      <Input
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChange}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 py-2"
      />
      {value !== '' && (
        <IconButton
          icon="close"
          tone="soft"
          label={t('actions.clearField', { label })}
          onPress={() => onChange('')}
        />
      )}
    </View>
  );
}
