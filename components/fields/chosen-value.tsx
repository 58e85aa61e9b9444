import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard, StyleSheet, View } from 'react-native';

import { Icon } from '../icon';
import { Text } from '../text';
import { space } from '../theme';
import { Touchable } from '../touchable';
import { InputBox, type InputBoxProps } from './input-box';

interface ChosenValueProps extends InputBoxProps {
  shown: string | undefined;
  focused?: boolean;
}

/** The box of a field whose value is chosen, not typed. */
export function ChosenValue({ shown, ...box }: ChosenValueProps): ReactElement {
  const { t } = useTranslation();
  return (
    <InputBox {...box}>
      <Text variant="lead" tone={shown ? 'text' : 'muted'} numberOfLines={2} grow>
        {shown ?? t('common.choose')}
      </Text>
      <View style={styles.chevron}>
        <Icon name="chevron-down" size={16} />
      </View>
    </InputBox>
  );
}

/** That box as the button that opens its picker. */
export function ChooseButton({
  label,
  onPress,
  ...value
}: ChosenValueProps & { label: string; onPress: () => void }): ReactElement {
  const open = (): void => {
    Keyboard.dismiss();
    onPress();
  };
  return (
    <Touchable aria-label={value.shown ? `${label}, ${value.shown}` : label} onPress={open}>
      <ChosenValue {...value} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  chevron: { marginRight: space.md },
});
