import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Button } from '../controls/button';
import { Chip } from '../controls/chip';
import { ChipRow } from '../controls/chip-group';
import { IconButton } from '../controls/icon-button';
import { Touchable } from '../controls/touchable';
import { Icon, type IconName } from '../graphics/icon';
import { Row } from '../layout/layout';
import { Text } from '../text/text';
import { size, space } from '../theme/tokens';
import { scalable } from '../theme/typography';
import { Input, useInputStyles, type InputProps } from './input';

interface SearchBarProps extends Omit<InputProps, 'style' | 'children' | 'onFocus' | 'onBlur'> {
  value: string;
  onChangeText: (text: string) => void;
  /** ToolbarButtons, which drop to the next line when there is no room. */
  children?: ReactNode;
}

export function SearchBar({ children, ...input }: SearchBarProps): ReactElement {
  const box = useInputStyles();
  const [focused, setFocused] = useState(false);
  return (
    <Row>
      <View style={[box.box, styles.search, focused && box.focused]}>
        <Icon name="search" size={18} />
        <Input
          aria-label="Search"
          placeholder="Search"
          enterKeyHint="search"
          autoCapitalize="none"
          autoCorrect={false}
          {...input}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
        />
        {input.value !== '' && (
          <IconButton
            icon="close"
            label="Clear text"
            tone="secondary"
            onPress={() => input.onChangeText('')}
            style={styles.clear}
          />
        )}
      </View>
      {children}
    </Row>
  );
}

interface ToolbarButtonProps {
  icon: IconName;
  label: string;
  /** How many choices are active. */
  count?: number;
  /** The present choice, shown in place of the label. */
  value?: string;
  onPress: () => void;
}

export function ToolbarButton({
  icon,
  label,
  count,
  value,
  onPress,
}: ToolbarButtonProps): ReactElement {
  const state = count ? `${count} active` : value;
  return (
    <Touchable
      aria-label={state ? `${label}, ${state}` : label}
      onPress={onPress}
      style={styles.tool}
    >
      {count ? (
        <Text preset="chip" tone="accent" strong>
          {count}
        </Text>
      ) : (
        <Icon name={icon} size={16} tone="ink" />
      )}
      <Text preset="chip" tone={count ? 'accent' : 'ink'}>
        {value ?? label}
      </Text>
    </Touchable>
  );
}

export interface ActiveFilter {
  label: string;
  onRemove: () => void;
}

interface ActiveFiltersProps {
  filters: readonly ActiveFilter[];
  onClear: () => void;
}

export function ActiveFilters({ filters, onClear }: ActiveFiltersProps): ReactElement | null {
  if (filters.length === 0) return null;
  return (
    <ChipRow>
      {filters.map(({ label, onRemove }, index) => (
        <Chip key={index} label={label} removable onPress={onRemove} />
      ))}
      {filters.length > 1 && <Button variant="text" small label="Clear all" onPress={onClear} />}
    </ChipRow>
  );
}

const styles = StyleSheet.create({
  search: { flexGrow: 1, flexBasis: scalable(104), paddingHorizontal: space.md },
  clear: { marginRight: -space.md, marginLeft: -space.sm, marginVertical: -1 },
  tool: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 6,
    minHeight: size.touch,
    paddingLeft: space.sm,
  },
});
